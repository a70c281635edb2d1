import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { ChildField } from '../../components/plan/fields/ChildField';
import { LessonTitlesField } from '../../components/plan/fields/LessonTitlesField';
import { SubjectField } from '../../components/records/SubjectField';
import { Button } from '../../components/ui/Button';
import { StackHeader } from '../../components/ui/Header';
import { ScrollScreen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useToast } from '../../components/ui/Toast';
import { MAX_TITLE_LENGTH } from '../../config/limits';
import { buildUpdate } from '../../domain/changes';
import { buildUnitCreation, unitFormSchema } from '../../domain/plan/units';
import { usePlanSubmit } from '../../hooks/plan/usePlanSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectTables } from '../../store/entitySelectors';
import { selectPlanChildId } from '../../store/planSelectors';

export function UnitEditorScreen({ navigation, route }: ScreenProps<'UnitEditor'>) {
  const { unitId } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const { sync } = useRuntime();
  const filteredChildId = useAppSelector(selectPlanChildId);
  const unit = useAppSelector((state) => selectTables(state).units.get(unitId ?? ''));
  const [original] = useState(unit);
  const form = useForm({
    resolver: zodResolver(unitFormSchema),
    defaultValues: {
      childId: original?.childId ?? filteredChildId,
      title: original?.title ?? '',
      subject: original?.subject ?? null,
      lessonTitles: '',
    },
  });
  const { control } = form;

  const [submit, isSubmitting] = usePlanSubmit(
    form,
    async ({ lessonTitles, ...fields }) => {
      if (original) {
        await sync.saveChanges([buildUpdate('units', original, fields)]);
        return toast.showSuccess(t('plan.units.saved'));
      }
      const creation = buildUnitCreation(fields, lessonTitles);
      await sync.saveChanges(creation.changes);
      toast.showSuccess(t('plan.units.saved'));
      return () => navigation.replace('Unit', { unitId: creation.unitId });
    },
    form.formState.isDirty,
  );

  const title = t(unitId ? 'plan.units.edit' : 'plan.units.new');
  if (unitId && !unit) return <NotFoundScreen title={title} />;
  return (
    <ScrollScreen
      header={<StackHeader isClosable title={title} />}
      footer={<Button label={t('plan.units.save')} onPress={submit} isLoading={isSubmitting} />}
    >
      {!original && <ChildField control={control} name="childId" />}
      <SubjectField control={control} name="subject" />
      <TextField
        control={control}
        name="title"
        label={t('plan.form.unitTitle')}
        placeholder={t('plan.form.unitPlaceholder')}
        lengthLimit={MAX_TITLE_LENGTH}
        returnKeyType={original ? 'done' : 'next'}
        onSubmitEditing={original ? submit : () => form.setFocus('lessonTitles')}
      />
      {!original && <LessonTitlesField control={control} name="lessonTitles" />}
    </ScrollScreen>
  );
}
