import { zodResolver } from '@hookform/resolvers/zod';
import { addYears, parseISO } from 'date-fns';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { DateField } from '../../components/ui/DateField';
import { Field } from '../../components/ui/Field';
import { OptionList } from '../../components/ui/OptionSheet';
import { ServerFormScreen } from '../../components/ui/ServerFormScreen';
import { Text } from '../../components/ui/Text';
import { getSchoolYearRange, getYear, toDateString } from '../../domain/dates';
import { PLAN_STATUSES, planSchema } from '../../domain/staff/forms';
import { useSetMemberPlanMutation } from '../../generated/api';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';

export function MemberPlanScreen({ route }: ScreenProps<'MemberPlan'>) {
  const { id, email, planStatus, planEndsAt } = route.params.member;
  const { t } = useTranslation();
  const today = useToday();
  const [setPlan] = useSetMemberPlanMutation();
  const form = useForm({
    resolver: zodResolver(planSchema),
    defaultValues: { planStatus, planEndsAt },
  });
  const endDatePresets = [
    { name: 'inOneYear', date: toDateString(addYears(parseISO(today), 1)) },
    { name: 'endOfYear', date: getSchoolYearRange(getYear(today)).endDate },
    { name: 'noEnd', date: null },
  ] as const;

  return (
    <ServerFormScreen
      title={t('staff.plan.title')}
      form={form}
      submitLabel={t('common.save')}
      successMessage={t('staff.plan.saved')}
      onSubmit={(planUpdate) => setPlan({ id, planUpdate }).unwrap()}
    >
      <Text variant="cardTitle">{email}</Text>
      <Controller
        control={form.control}
        name="planStatus"
        render={({ field }) => (
          <Field label={t('auth.planInactive.status')}>
            <OptionList
              options={PLAN_STATUSES.map((value) => ({
                value,
                label: t(`auth.planStatuses.${value}`),
              }))}
              value={field.value}
              onSelect={field.onChange}
            />
          </Field>
        )}
      />
      <DateField
        control={form.control}
        name="planEndsAt"
        label={t('auth.planInactive.endDate')}
        placeholder={t('staff.plan.noEnd')}
        hint={t('staff.plan.endDateHint')}
      />
      <ChipGroup>
        {endDatePresets.map(({ name, date }) => (
          <Chip
            key={name}
            label={t(`staff.plan.${name}`)}
            onPress={() =>
              form.setValue('planEndsAt', date, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </ChipGroup>
    </ServerFormScreen>
  );
}
