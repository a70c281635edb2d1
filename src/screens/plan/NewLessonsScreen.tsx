import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { LessonTitlesField } from '../../components/plan/fields/LessonTitlesField';
import { Button } from '../../components/ui/Button';
import { StackHeader } from '../../components/ui/Header';
import { ScrollScreen } from '../../components/ui/Screen';
import { buildLessonCreations, getNextOrder, newLessonsFormSchema } from '../../domain/plan/units';
import { usePlanSubmit } from '../../hooks/plan/usePlanSubmit';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectUnit } from '../../store/planSelectors';

export function NewLessonsScreen({ route }: ScreenProps<'NewLessons'>) {
  const { unitId } = route.params;
  const { t } = useTranslation();
  const saveWithUndo = useSaveWithUndo();
  const lessons = useAppSelector((state) => selectUnit(state, unitId)?.lessons);
  const form = useForm({
    resolver: zodResolver(newLessonsFormSchema),
    defaultValues: { lessonTitles: '' },
  });

  const [submit, isSubmitting] = usePlanSubmit(
    form,
    ({ lessonTitles }) => {
      const firstOrder = getNextOrder(lessons?.map(({ lesson }) => lesson) ?? []);
      return saveWithUndo(
        buildLessonCreations(unitId, lessonTitles, firstOrder),
        t('plan.lessons.added', { count: lessonTitles.length }),
      );
    },
    form.formState.isDirty,
  );

  if (!lessons) return <NotFoundScreen title={t('plan.lessons.add')} />;
  return (
    <ScrollScreen
      header={<StackHeader isClosable title={t('plan.lessons.add')} />}
      footer={<Button label={t('common.save')} onPress={submit} isLoading={isSubmitting} />}
    >
      <LessonTitlesField control={form.control} name="lessonTitles" autoFocus />
    </ScrollScreen>
  );
}
