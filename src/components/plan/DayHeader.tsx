import { useTranslation } from 'react-i18next';
import type { PlanDay } from '../../domain/plan/views';
import { useCompleteEntries } from '../../hooks/plan/usePlanActions';
import { SectionLabel } from '../ui/SectionLabel';
import { TextLink } from '../ui/TextLink';

export function DayHeader({ label, day }: { label: string; day: PlanDay }) {
  const { t } = useTranslation();
  const completeEntries = useCompleteEntries();
  return (
    <SectionLabel
      label={label}
      accessory={
        day.pendingEntries.length > 1 && (
          <TextLink
            label={t('plan.completeAll')}
            onPress={() => completeEntries(day.pendingEntries)}
          />
        )
      }
    />
  );
}
