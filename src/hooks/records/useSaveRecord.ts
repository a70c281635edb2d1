import { classifyFailureCause } from '../../domain/queue/failedChanges';
import {
  buildRecordCreations,
  buildRecordUpdate,
  type RecordDraft,
  type ValidRecordValues,
} from '../../domain/records/form';
import { selectTables } from '../../store/entitySelectors';
import { selectFailedMutation } from '../../store/queueSelectors';
import { useRuntime } from '../useRuntime';

/** Returns the function that saves a draft and resolves to the number of records saved. */
export function useSaveRecord() {
  const { store, sync } = useRuntime();

  function isDeleted(recordId: string): boolean {
    const state = store.getState();
    const failed = selectFailedMutation(state, recordId);
    if (failed) return classifyFailureCause(failed, failed.state.code) === 'deleted';
    return !selectTables(state).records.has(recordId);
  }

  return async function saveRecord({ id, original }: RecordDraft, values: ValidRecordValues) {
    const planItem = selectTables(store.getState()).planItems.get(values.planItemId ?? '');
    if (original && !isDeleted(original.id)) {
      await sync.saveChanges([buildRecordUpdate(original, values, planItem?.childId)]);
      return 1;
    }
    // A record that was deleted on another device is saved as a new one.
    await sync.saveChanges(buildRecordCreations(id, values, planItem?.childId));
    if (original) await sync.discardChanges(original.id);
    return values.childIds.length;
  };
}
