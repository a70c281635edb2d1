import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DaysOffList } from '../../components/plan/DaysOffList';
import { ChildScopeField } from '../../components/plan/fields/ChildScopeField';
import { MovePreview } from '../../components/plan/MovePreview';
import { Button } from '../../components/ui/Button';
import { DateField } from '../../components/ui/DateField';
import { FieldError } from '../../components/ui/Field';
import { FieldRow } from '../../components/ui/FieldRow';
import { StackHeader } from '../../components/ui/Header';
import { ScrollScreen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { buildCreation } from '../../domain/changes';
import type { DaysOff } from '../../domain/plan/calendar';
import { buildMoveUpdates, clearDaysOff, daysOffFormSchema } from '../../domain/plan/rescheduling';
import { useFormPreview } from '../../hooks/plan/useFormPreview';
import { usePlanSubmit } from '../../hooks/plan/usePlanSubmit';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectPeriods, selectPlanChildId, selectPlanEntries } from '../../store/planSelectors';

export function DaysOffScreen({ route }: ScreenProps<'DaysOff'>) {
  const { date } = route.params;
  const { t } = useTranslation();
  const saveWithUndo = useSaveWithUndo();
  const entries = useAppSelector(selectPlanEntries);
  const periods = useAppSelector(selectPeriods);
  const childId = useAppSelector(selectPlanChildId);
  const form = useForm({
    resolver: zodResolver(daysOffFormSchema),
    defaultValues: { childId, startDate: date, endDate: date },
    mode: 'onChange',
  });
  const { control, getValues, setValue } = form;
  const startDate = useWatch({ control, name: 'startDate' });

  // The end follows the start, so that a single day off takes one date.
  useEffect(() => {
    const endDate = getValues('endDate');
    setValue('endDate', endDate < startDate ? startDate : endDate, { shouldValidate: true });
  }, [getValues, setValue, startDate]);

  function buildMoves(daysOff: DaysOff) {
    return clearDaysOff(entries, daysOff, periods);
  }

  const preview = useFormPreview(control, daysOffFormSchema, buildMoves);
  const [submit, isSubmitting] = usePlanSubmit(form, (daysOff) => {
    const moves = buildMoves(daysOff);
    return saveWithUndo(
      [buildCreation('nonSchoolPeriods', daysOff), ...buildMoveUpdates(moves)],
      t('plan.daysOff.saved', { count: moves.length }),
    );
  });

  return (
    <ScrollScreen
      header={<StackHeader isClosable title={t('plan.daysOff.title')} />}
      footer={
        <Button label={t('plan.daysOff.confirm')} onPress={submit} isLoading={isSubmitting} />
      }
    >
      <ChildScopeField control={control} name="childId" />
      <FieldRow>
        <DateField control={control} name="startDate" label={t('dateRanges.from')} />
        <DateField control={control} name="endDate" label={t('dateRanges.to')} />
      </FieldRow>
      <Text variant="metadata" color="secondaryText">
        {t('plan.daysOff.hint')}
      </Text>
      <FieldError code={preview.errorCode} />
      {preview.result && <MovePreview moves={preview.result} />}
      <DaysOffList />
    </ScrollScreen>
  );
}
