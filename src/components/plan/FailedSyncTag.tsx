import { useAppSelector } from '../../hooks/useStore';
import { selectSyncStatus } from '../../store/queueSelectors';
import { SyncStatusTag } from '../sync/SyncStatusTag';

/** Marks only a refused change: after a bulk action, "Waiting to sync" would be on every item. */
export function FailedSyncTag({ entityId }: { entityId: string }) {
  const hasFailed = useAppSelector((state) => selectSyncStatus(state, entityId) === 'failed');
  return hasFailed ? <SyncStatusTag entityId={entityId} /> : null;
}
