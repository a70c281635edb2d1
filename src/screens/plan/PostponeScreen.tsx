import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChildScopeField } from '../../components/plan/fields/ChildScopeField';
import { DayCountField } from '../../components/plan/fields/DayCountField';
import { MovePreview } from '../../components/plan/MovePreview';
import { Button } from '../../components/ui/Button';
import { DateField } from '../../components/ui/DateField';
import { FieldError } from '../../components/ui/Field';
import { StackHeader } from '../../components/ui/Header';
import { ScrollScreen } from '../../components/ui/Screen';
import {
  buildMoveUpdates,
  postponeEntries,
  postponeFormSchema,
  type Postponement,
} from '../../domain/plan/rescheduling';
import { useFormPreview } from '../../hooks/plan/useFormPreview';
import { usePlanSubmit } from '../../hooks/plan/usePlanSubmit';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectPeriods, selectPlanEntries } from '../../store/planSelectors';

export function PostponeScreen({ route }: ScreenProps<'Postpone'>) {
  const { t } = useTranslation();
  const saveWithUndo = useSaveWithUndo();
  const entries = useAppSelector(selectPlanEntries);
  const periods = useAppSelector(selectPeriods);
  const form = useForm({ resolver: zodResolver(postponeFormSchema), defaultValues: route.params });
  const { control } = form;

  function buildMoves(postponement: Postponement) {
    return postponeEntries(entries, postponement, periods);
  }

  const preview = useFormPreview(control, postponeFormSchema, buildMoves);
  const [submit, isSubmitting] = usePlanSubmit(form, (postponement) => {
    const moves = buildMoves(postponement);
    return saveWithUndo(buildMoveUpdates(moves), t('plan.postpone.done', { count: moves.length }));
  });

  return (
    <ScrollScreen
      header={<StackHeader isClosable title={t('plan.tools.postpone')} />}
      footer={
        <Button
          label={t('plan.postpone.confirm')}
          onPress={submit}
          isLoading={isSubmitting}
          isDisabled={preview.result?.length === 0}
        />
      }
    >
      <ChildScopeField control={control} name="childId" />
      <DateField
        control={control}
        name="startDate"
        label={t('dateRanges.from')}
        hint={t('plan.postpone.hint')}
      />
      <DayCountField control={control} />
      <FieldError code={preview.errorCode} />
      {preview.result && <MovePreview moves={preview.result} />}
    </ScrollScreen>
  );
}
