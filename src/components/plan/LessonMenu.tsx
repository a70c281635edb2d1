import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildDeletion } from '../../domain/changes';
import { buildLessonMove, type LessonProgress } from '../../domain/plan/units';
import type { Lesson } from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';
import { ActionSheet } from '../ui/ActionSheet';
import { useDialog } from '../ui/Dialog';
import { OptionSheet } from '../ui/OptionSheet';
import type { SheetProps } from '../ui/Sheet';

export interface LessonProps {
  progress: LessonProgress;
  /** Every lesson of the unit, in order. */
  lessons: Lesson[];
}

export function LessonMenu(props: LessonProps & Omit<SheetProps, 'title'>) {
  const { progress, lessons, isOpen, onClose } = props;
  const { lesson, itemCount } = progress;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const { sync } = useRuntime();
  const saveWithUndo = useSaveWithUndo();
  const [isChoosingPosition, setIsChoosingPosition] = useState(false);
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
      <ActionSheet
        isOpen={isOpen}
        title={lesson.title}
        onClose={onClose}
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
            onPress: () => setIsChoosingPosition(true),
          },
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: deleteLesson,
          },
        ]}
      />
      {isChoosingPosition && (
        <OptionSheet
          isOpen
          title={t('plan.lessons.moveToPosition')}
          options={lessons.map(({ title }, position) => ({
            value: position,
            label: `${position + 1}. ${title}`,
          }))}
          value={index}
          onSelect={moveLesson}
          onClose={() => setIsChoosingPosition(false)}
        />
      )}
    </>
  );
}
