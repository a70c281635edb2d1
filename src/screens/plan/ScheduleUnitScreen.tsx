import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { ChoiceField } from '../../components/plan/fields/ChoiceField';
import { StepField } from '../../components/plan/fields/StepField';
import { WeekdayField } from '../../components/plan/fields/WeekdayField';
import { SchedulePreview } from '../../components/plan/SchedulePreview';
import { UnitSummary } from '../../components/plan/UnitSummary';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CheckboxField } from '../../components/ui/CheckboxField';
import { DateField } from '../../components/ui/DateField';
import { FieldError } from '../../components/ui/Field';
import { StackHeader } from '../../components/ui/Header';
import { ScrollScreen } from '../../components/ui/Screen';
import {
  buildItemCreations,
  scheduleFormSchema,
  scheduleUnit,
  suggestSchedule,
  type ScheduleOptions,
} from '../../domain/plan/scheduling';
import type { UnitProgress } from '../../domain/plan/units';
import { useFormPreview } from '../../hooks/plan/useFormPreview';
import { usePlanSubmit } from '../../hooks/plan/usePlanSubmit';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { selectPeriods, selectPlanEntries, selectUnit } from '../../store/planSelectors';

const PACES = ['lesson', 'step'] as const;

export function ScheduleUnitScreen({ route }: ScreenProps<'ScheduleUnit'>) {
  const { t } = useTranslation();
  const progress = useAppSelector((state) => selectUnit(state, route.params.unitId));
  if (!progress) return <NotFoundScreen title={t('plan.schedule.title')} />;
  return <ScheduleForm progress={progress} />;
}

function ScheduleForm({ progress }: { progress: UnitProgress }) {
  const { t } = useTranslation();
  const today = useToday();
  const saveWithUndo = useSaveWithUndo();
  const periods = useAppSelector(selectPeriods);
  const lessons = progress.lessons.map(({ lesson }) => lesson);
  const plannedItems = useAppSelector(selectPlanEntries)
    .filter(({ unit }) => unit.id === progress.unit.id)
    .map(({ item }) => item);
  const form = useForm({
    resolver: zodResolver(scheduleFormSchema),
    defaultValues: suggestSchedule(plannedItems, today),
    mode: 'onChange',
  });
  const { control } = form;
  const stepCount = useWatch({ control, name: 'steps' }).length;

  function buildItems(options: ScheduleOptions) {
    return scheduleUnit(
      { childId: progress.unit.childId, lessons, plannedItems },
      options,
      periods,
    );
  }

  const preview = useFormPreview(control, scheduleFormSchema, buildItems);
  const [submit, isSubmitting] = usePlanSubmit(form, (options) => {
    const items = buildItems(options);
    return saveWithUndo(buildItemCreations(items), t('plan.added', { count: items.length }));
  });

  return (
    <ScrollScreen
      header={<StackHeader isClosable title={t('plan.schedule.title')} />}
      footer={
        <Button
          label={t('plan.schedule.confirm')}
          onPress={submit}
          isLoading={isSubmitting}
          isDisabled={preview.result?.length === 0}
        />
      }
    >
      <Card>
        <UnitSummary progress={progress} />
      </Card>
      <StepField control={control} name="steps" label={t('plan.form.steps')} />
      {stepCount > 1 && (
        <ChoiceField
          control={control}
          name="pace"
          label={t('plan.schedule.pace')}
          options={PACES.map((value) => ({ value, label: t(`plan.schedule.paces.${value}`) }))}
        />
      )}
      <WeekdayField control={control} name="weekdays" />
      <DateField control={control} name="startDate" label={t('plan.form.startDate')} />
      {plannedItems.length > 0 && (
        <CheckboxField
          control={control}
          name="includesPlannedLessons"
          label={t('plan.schedule.includePlanned')}
        />
      )}
      <FieldError code={preview.errorCode} />
      {preview.result && <SchedulePreview items={preview.result} lessons={lessons} />}
    </ScrollScreen>
  );
}
