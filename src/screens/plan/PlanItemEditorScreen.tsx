import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { ChildField } from '../../components/plan/fields/ChildField';
import { StepField } from '../../components/plan/fields/StepField';
import { WeekdayField } from '../../components/plan/fields/WeekdayField';
import { SeriesSummary } from '../../components/plan/SeriesSummary';
import { SubjectField } from '../../components/records/SubjectField';
import { SUBJECT_ICONS } from '../../components/subjects';
import { Button } from '../../components/ui/Button';
import { CheckboxField } from '../../components/ui/CheckboxField';
import { DateField } from '../../components/ui/DateField';
import { FieldError } from '../../components/ui/Field';
import { StackHeader } from '../../components/ui/Header';
import { ScrollScreen } from '../../components/ui/Screen';
import { SelectField } from '../../components/ui/SelectField';
import { TextField } from '../../components/ui/TextField';
import { MAX_TITLE_LENGTH } from '../../config/limits';
import {
  buildItemChanges,
  itemFormSchema,
  listItemDates,
  NEW_ENTITY,
} from '../../domain/plan/itemForm';
import { getNextOrder } from '../../domain/plan/units';
import { useFormPreview } from '../../hooks/plan/useFormPreview';
import { useItemForm } from '../../hooks/plan/useItemForm';
import { usePlanSubmit } from '../../hooks/plan/usePlanSubmit';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectTables } from '../../store/entitySelectors';
import { selectPeriods } from '../../store/planSelectors';

export function PlanItemEditorScreen({ route }: ScreenProps<'PlanItemEditor'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const saveWithUndo = useSaveWithUndo();
  const periods = useAppSelector(selectPeriods);
  const planItems = useAppSelector((state) => selectTables(state).planItems);
  const [original] = useState(planItems.get(itemId ?? ''));
  const { form, units, lessons, hasNewUnit, hasNewLesson } = useItemForm(route.params);
  const { control } = form;
  const { dirtyFields } = form.formState;
  const repeats = useWatch({ control, name: 'repeats' });
  const preview = useFormPreview(control, itemFormSchema, (values) =>
    listItemDates(values, periods),
  );

  const [submit, isSubmitting] = usePlanSubmit(
    form,
    (values) => {
      const changes = buildItemChanges(values, {
        original,
        plannedItems: [...planItems.values()],
        periods,
        nextLessonOrder: getNextOrder(lessons),
      });
      const count = changes.filter(({ collection }) => collection === 'planItems').length;
      return saveWithUndo(changes, t(original ? 'plan.item.saved' : 'plan.added', { count }));
    },
    Boolean(dirtyFields.unitTitle || dirtyFields.lessonTitle),
  );

  const title = t(itemId ? 'plan.item.edit' : 'plan.item.new');
  if (itemId && !planItems.has(itemId)) return <NotFoundScreen title={title} />;
  return (
    <ScrollScreen
      header={<StackHeader isClosable title={title} />}
      footer={<Button label={t('common.save')} onPress={submit} isLoading={isSubmitting} />}
    >
      {!original && <ChildField control={control} name="childId" />}
      {units.length > 0 && (
        <SelectField
          control={control}
          name="unitId"
          label={t('plan.form.unit')}
          options={[
            ...units.map(({ id, title: label, subject }) => ({
              value: id,
              label,
              icon: SUBJECT_ICONS[subject],
              tone: subject,
            })),
            { value: NEW_ENTITY, label: t('plan.units.new'), icon: 'add' },
          ]}
        />
      )}
      {hasNewUnit && (
        <>
          <SubjectField control={control} name="subject" />
          <TextField
            control={control}
            name="unitTitle"
            label={t('plan.form.unitTitle')}
            placeholder={t('plan.form.unitPlaceholder')}
            lengthLimit={MAX_TITLE_LENGTH}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('lessonTitle')}
          />
        </>
      )}
      {lessons.length > 0 && (
        <SelectField
          control={control}
          name="lessonId"
          label={t('plan.form.lesson')}
          options={[
            { value: NEW_ENTITY, label: t('plan.lessons.new'), icon: 'add' },
            ...lessons.map((lesson) => ({ value: lesson.id, label: lesson.title })),
          ]}
        />
      )}
      {hasNewLesson && (
        <TextField
          control={control}
          name="lessonTitle"
          label={t('plan.form.lessonTitle')}
          placeholder={t('plan.form.lessonPlaceholder')}
          lengthLimit={MAX_TITLE_LENGTH}
          returnKeyType="done"
        />
      )}
      <StepField control={control} name="step" label={t('plan.form.step')} />
      <DateField control={control} name="dueDate" label={t('records.form.date')} />
      <CheckboxField control={control} name="repeats" label={t('plan.item.repeat')} />
      {repeats && (
        <>
          <WeekdayField control={control} name="weekdays" />
          <DateField control={control} name="endDate" label={t('plan.form.endDate')} />
          <FieldError code={preview.errorCode} />
          {preview.result && <SeriesSummary dates={preview.result} />}
        </>
      )}
    </ScrollScreen>
  );
}
