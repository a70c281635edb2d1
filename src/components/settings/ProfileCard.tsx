import { useTranslation } from 'react-i18next';
import { getYear } from '../../domain/dates';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAccount } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { Avatar } from '../ui/Avatar';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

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

  return (
    <HeroCard>
      <Row gap={14}>
        <Avatar name={displayName} size={54} tone="primary" />
        <Column fills gap={2}>
          <Text variant="stackTitle" color="onBrand">
            {displayName || email}
          </Text>
          <Text variant="metadata" color="onBrandSecondary">
            {[region, describePlan()].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
