import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { Button } from '../../components/ui/Button';
import { StackHeader } from '../../components/ui/Header';
import { ScrollScreen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useToast } from '../../components/ui/Toast';
import { MAX_TITLE_LENGTH } from '../../config/limits';
import { buildUpdate } from '../../domain/changes';
import { lessonFormSchema } from '../../domain/plan/units';
import type { Lesson } from '../../generated/api';
import { usePlanSubmit } from '../../hooks/plan/usePlanSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectTables } from '../../store/entitySelectors';

export function RenameLessonScreen({ route }: ScreenProps<'RenameLesson'>) {
  const { t } = useTranslation();
  const lesson = useAppSelector((state) => selectTables(state).lessons.get(route.params.lessonId));
  if (!lesson) return <NotFoundScreen title={t('plan.lessons.rename')} />;
  return <RenameForm lesson={lesson} />;
}

function RenameForm({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { sync } = useRuntime();
  const form = useForm({
    resolver: zodResolver(lessonFormSchema),
    defaultValues: { title: lesson.title },
  });
  const [submit, isSubmitting] = usePlanSubmit(
    form,
    async (fields) => {
      await sync.saveChanges([buildUpdate('lessons', lesson, fields)]);
      toast.showSuccess(t('plan.lessons.renamed'));
    },
    form.formState.isDirty,
  );

  return (
    <ScrollScreen
      header={<StackHeader isClosable title={t('plan.lessons.rename')} />}
      footer={<Button label={t('common.save')} onPress={submit} isLoading={isSubmitting} />}
    >
      <TextField
        autoFocus
        control={form.control}
        name="title"
        label={t('plan.form.lessonTitle')}
        lengthLimit={MAX_TITLE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </ScrollScreen>
  );
}
