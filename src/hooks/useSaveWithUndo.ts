import { useToast } from '../components/ui/Toast';
import type { Change } from '../domain/changes';
import { useRuntime } from './useRuntime';

/** Saves changes to synced collections, and shows `message` with Undo. */
export function useSaveWithUndo() {
  const { sync } = useRuntime();
  const toast = useToast();

  return async function saveWithUndo(changes: Change[], message: string): Promise<void> {
    const { undo } = await sync.saveUndoableChanges(changes);
    toast.showSuccess(message, undo);
  };
}
