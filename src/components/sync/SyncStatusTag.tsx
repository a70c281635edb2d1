import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { selectSyncStatus } from '../../store/queueSelectors';
import { Tag } from '../ui/Tag';

/** Renders nothing once the server has the entity's latest version. */
export function SyncStatusTag({ entityId }: { entityId: string }) {
  const { t } = useTranslation();
  const status = useAppSelector((state) => selectSyncStatus(state, entityId));
  if (status === 'pending') return <Tag icon="time-outline" label={t('sync.pending')} />;
  if (status === 'failed')
    return <Tag tone="danger" icon="alert-circle" label={t('sync.failed')} />;
  return null;
}
