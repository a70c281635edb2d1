import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildDeletion } from '../../domain/changes';
import { buildLessonMove, type LessonProgress } from '../../domain/plan/units';
import type { Lesson } from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { useRuntime, useServices } from '../../hooks/useRuntime';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';
import { ActionSheet } from '../ui/ActionSheet';
import { useDialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';

export interface LessonProps {
  progress: LessonProgress;
  /** Every lesson of the unit, in order. */
  lessons: Lesson[];
}

export function LessonMenu({ progress: { lesson, itemCount }, lessons }: LessonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const { sync } = useRuntime();
  const { OptionPicker } = useServices();
  const saveWithUndo = useSaveWithUndo();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'position' | null>(null);
  const index = lessons.indexOf(lesson);

  const [moveLesson] = useAction((targetIndex: number) =>
    sync.saveChanges(buildLessonMove(lessons, lesson, targetIndex)),
  );

  const [deleteLesson] = useAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: t('plan.deleteTitle', { title: lesson.title }),
      message: t('plan.lessons.deleteMessage', { count: itemCount }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveWithUndo([buildDeletion('lessons', lesson.id)], t('plan.lessons.deleted'));
  });

  return (
    <>
      <IconButton
        isPlain
        icon="ellipsis-vertical"
        label={t('plan.optionsFor', { title: lesson.title })}
        onPress={() => setOpenOverlay('menu')}
      />
      <ActionSheet
        isOpen={openOverlay === 'menu'}
        title={lesson.title}
        onClose={() => setOpenOverlay(null)}
        actions={[
          {
            label: t('plan.lessons.addToDay'),
            icon: 'calendar-outline',
            onPress: () => navigation.navigate('PlanItemEditor', { lessonId: lesson.id }),
          },
          {
            label: t('plan.lessons.rename'),
            icon: 'create-outline',
            onPress: () => navigation.navigate('RenameLesson', { lessonId: lesson.id }),
          },
          {
            label: t('plan.lessons.moveUp'),
            icon: 'arrow-up',
            isDisabled: index === 0,
            onPress: () => moveLesson(index - 1),
          },
          {
            label: t('plan.lessons.moveDown'),
            icon: 'arrow-down',
            isDisabled: index === lessons.length - 1,
            onPress: () => moveLesson(index + 1),
          },
          {
            label: t('plan.lessons.moveToPosition'),
            icon: 'swap-vertical',
            isDisabled: lessons.length === 1,
            onPress: () => setOpenOverlay('position'),
          },
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: deleteLesson,
          },
        ]}
      />
      {openOverlay === 'position' && (
        <OptionPicker
          isOpen
          title={t('plan.lessons.moveToPosition')}
          options={lessons.map(({ title }, position) => ({
            value: String(position),
            label: `${position + 1}. ${title}`,
          }))}
          value={String(index)}
          onSelect={(position) => moveLesson(Number(position))}
          onClose={() => setOpenOverlay(null)}
        />
      )}
    </>
  );
}
