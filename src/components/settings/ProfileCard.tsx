import { useTranslation } from 'react-i18next';
import { getYear } from '../../domain/dates';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAccount } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { IdentityCard } from './IdentityCard';

export function ProfileCard() {
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const year = getYear(useToday());
  const { displayName, email, region, role, planEndsAt } = useAccount();

  function describePlan(): string {
    if (role === 'staff') return t('auth.roles.staff');
    if (!planEndsAt) return t('auth.planActive');
    const date = format(planEndsAt, getYear(planEndsAt) === year ? 'shortDayMonth' : 'shortDate');
    return t('auth.planActiveUntil', { date });
  }

  const details = [region, describePlan()].filter(Boolean).join(' · ');
  return <IdentityCard displayName={displayName} fallbackName={email} details={details} />;
}
