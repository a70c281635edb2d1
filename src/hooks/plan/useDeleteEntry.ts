import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/ui/Dialog';
import { buildDeletion } from '../../domain/changes';
import { isPending, type PlanEntry } from '../../domain/plan/entries';
import { findLaterRepeats } from '../../domain/plan/scheduling';
import { selectPlanEntries } from '../../store/planSelectors';
import { useAction } from '../useAction';
import { useRuntime } from '../useRuntime';
import { useSaveWithUndo } from '../useSaveWithUndo';

/** Asks before deleting an item, and offers to delete its later repeats too. */
export function useDeleteEntry() {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const dialog = useDialog();
  const saveWithUndo = useSaveWithUndo();

  const [deleteEntry] = useAction(async (entry: PlanEntry, title: string) => {
    const repeats = findLaterRepeats(selectPlanEntries(store.getState()), entry);
    const entries = await dialog.choose(
      {
        title: t('plan.item.delete.title'),
        message: t(`plan.item.delete.${isPending(entry) ? 'message' : 'doneMessage'}`, { title }),
        isDestructive: true,
      },
      repeats.length === 0
        ? [{ value: [entry], label: t('common.delete'), variant: 'danger' }]
        : [
            { value: [entry], label: t('plan.item.delete.single'), variant: 'danger' },
            {
              value: [entry, ...repeats],
              label: t('plan.item.delete.series', { count: repeats.length }),
              variant: 'secondaryDanger',
            },
          ],
    );
    if (entries === null) return;
    await saveWithUndo(
      entries.map(({ item }) => buildDeletion('planItems', item.id)),
      t('plan.item.deleted', { count: entries.length }),
    );
  });
  return deleteEntry;
}
