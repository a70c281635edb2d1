import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DATE, MIN_DATE } from '../../config/limits';
import { buildDeletion } from '../../domain/changes';
import { isPending, type PlanEntry } from '../../domain/plan/entries';
import { findLaterRepeats } from '../../domain/plan/scheduling';
import { useMoveEntries } from '../../hooks/plan/usePlanActions';
import { useAction } from '../../hooks/useAction';
import { useRuntime, useServices } from '../../hooks/useRuntime';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';
import { selectPlanEntries } from '../../store/planSelectors';
import { ActionSheet } from '../ui/ActionSheet';
import { useDialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';

/** Everything that can be done to an item without a drag. */
export function EntryMenu({ entry }: { entry: PlanEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { DatePicker } = useServices();
  const moveEntries = useMoveEntries();
  const deleteEntry = useDeleteEntry();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'date' | null>(null);
  const { item, lesson } = entry;
  const title = `${lesson.title} · ${t(`plan.steps.${item.step}`)}`;

  return (
    <>
      <IconButton
        isPlain
        icon="ellipsis-vertical"
        label={t('plan.optionsFor', { title })}
        onPress={() => setOpenOverlay('menu')}
      />
      {openOverlay === 'menu' && (
        <ActionSheet
          isOpen
          title={title}
          onClose={() => setOpenOverlay(null)}
          actions={[
            {
              label: t('plan.item.moveTo'),
              icon: 'calendar-outline',
              onPress: () => setOpenOverlay('date'),
            },
            {
              label: t('common.edit'),
              icon: 'create-outline',
              onPress: () => navigation.navigate('PlanItemEditor', { itemId: item.id }),
            },
            {
              label: t('plan.item.repeatAction'),
              icon: 'repeat',
              onPress: () =>
                navigation.navigate('PlanItemEditor', { itemId: item.id, repeats: true }),
            },
            {
              label: t('common.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => deleteEntry(entry, title),
            },
          ]}
        />
      )}
      <DatePicker
        isOpen={openOverlay === 'date'}
        title={t('plan.item.moveTo')}
        value={item.dueDate}
        minimumDate={MIN_DATE}
        maximumDate={MAX_DATE}
        onSelect={(date) => moveEntries([entry], date)}
        onClose={() => setOpenOverlay(null)}
      />
    </>
  );
}

function useDeleteEntry() {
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
