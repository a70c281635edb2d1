import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildDeletion } from '../../domain/changes';
import { buildUnitCopy, type UnitProgress } from '../../domain/plan/units';
import type { Child } from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveChildren } from '../../store/entitySelectors';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { useDialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';

export function UnitMenu({ progress: { unit, lessons } }: { progress: UnitProgress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const saveWithUndo = useSaveWithUndo();
  const siblings = useAppSelector(selectActiveChildren).filter(({ id }) => id !== unit.childId);
  const [isOpen, setIsOpen] = useState(false);

  const [copyUnit] = useAction(async ({ id, name }: Child) => {
    const sortedLessons = lessons.map(({ lesson }) => lesson);
    await saveWithUndo(buildUnitCopy(unit, sortedLessons, id), t('plan.units.copied', { name }));
  });

  const [deleteUnit] = useAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: t('plan.deleteTitle', { title: unit.title }),
      message: t('plan.units.deleteMessage', { count: lessons.length }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await saveWithUndo([buildDeletion('units', unit.id)], t('plan.units.deleted'));
  });

  const actions: SheetAction[] = [
    {
      label: t('plan.units.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('UnitEditor', { unitId: unit.id }),
    },
    ...siblings.map((sibling): SheetAction => {
      const label = t('plan.units.copyTo', { name: sibling.name });
      return { label, icon: 'copy-outline', onPress: () => copyUnit(sibling) };
    }),
    {
      label: t('plan.units.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteUnit,
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={unit.title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
