import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DATE, MIN_DATE } from '../../config/limits';
import type { PlanEntry } from '../../domain/plan/entries';
import { useDeleteEntry } from '../../hooks/plan/useDeleteEntry';
import { useMoveEntries } from '../../hooks/plan/usePlanActions';
import { useServices } from '../../hooks/useRuntime';
import { ActionSheet } from '../ui/ActionSheet';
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
