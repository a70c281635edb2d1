import { TRANSFER_TIMEOUT_MS } from '../config/limits';
import { COLLECTION_NAMES } from '../domain/entities';
import { addSearchText } from '../domain/records/search';
import type { PullResponse } from '../generated/api';
import type { SnapshotPage } from '../services/storage';
import { removeMutations } from '../store/queueSlice';
import { applySnapshotPage } from '../store/snapshotSlice';
import { checkEpoch, type SyncContext } from './context';

/** Pulls every page. With `replacesSnapshot`, starts from cursor 0 and accepts any epoch. */
export async function pullChanges(context: SyncContext, replacesSnapshot = false): Promise<void> {
  const { store, accountId } = context;
  const { snapshot } = store.getState();
  const response = await context.sendRequest<PullResponse>({
    url: '/sync',
    params: { cursor: replacesSnapshot ? 0 : snapshot.cursor },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  if (!replacesSnapshot) checkEpoch(context, response.syncEpoch);

  if (response.cursor !== snapshot.cursor || response.syncEpoch !== snapshot.syncEpoch) {
    const page = convertToPage(response, replacesSnapshot);
    await context.snapshotStorage.savePage(accountId, page);
    store.dispatch(applySnapshotPage(page));
  }
  if (response.hasMore) return pullChanges(context);

  // Only after the last page: a row edited again since can be on a later page than its mutation.
  const pulledMutations = store
    .getState()
    .queue.mutations.filter(
      ({ state }) => state.status === 'applied' && state.revision <= response.cursor,
    );
  store.dispatch(removeMutations(pulledMutations.map(({ id }) => id)));
}

function convertToPage(response: PullResponse, replacesSnapshot: boolean): SnapshotPage {
  const entities = { ...response, records: response.records.map(addSearchText) };
  const rows = COLLECTION_NAMES.flatMap((collection) =>
    entities[collection].map((entity) => ({
      collection,
      entity: {
        ...entity,
        createdAt: normalizeInstant(entity.createdAt),
        updatedAt: normalizeInstant(entity.updatedAt),
      },
    })),
  );
  const { deletions, cursor, syncEpoch } = response;
  return { rows, deletions, cursor, syncEpoch, replacesSnapshot };
}

/** Gives the server's instants the same width as the phone's, so that they compare as text. */
function normalizeInstant(instant: string): string {
  return new Date(instant).toISOString();
}
