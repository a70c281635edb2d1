import { useTranslation } from 'react-i18next';
import {
  AchievementCard,
  AchievementSkeleton,
} from '../../components/achievements/AchievementCard';
import { OfflineBanner } from '../../components/ui/Banner';
import { ErrorState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { HeroCard } from '../../components/ui/HeroCard';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { ScrollScreen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { Skeleton, SkeletonList } from '../../components/ui/Skeleton';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { radii, spacing } from '../../config/layout';
import { useListAchievementsQuery, type Achievement } from '../../generated/api';
import { useIsLargeText } from '../../hooks/useIsLargeText';

export function AchievementsScreen() {
  const { t } = useTranslation();
  const { data, error, refetch } = useListAchievementsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  function renderContent() {
    if (data) return <AchievementGrid achievements={data.items} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return <AchievementGridSkeleton />;
  }

  return (
    <ScrollScreen header={<StackHeader title={t('achievements.title')} />}>
      <OfflineBanner />
      {renderContent()}
    </ScrollScreen>
  );
}

function AchievementGrid({ achievements }: { achievements: Achievement[] }) {
  const { t } = useTranslation();
  const columnCount = useIsLargeText() ? 1 : 2;
  const earned = achievements.filter(({ unlockedAt }) => unlockedAt);
  const ordered = [...earned, ...achievements.filter(({ unlockedAt }) => !unlockedAt)];
  const rows = Array.from({ length: Math.ceil(ordered.length / columnCount) }, (_, index) =>
    ordered.slice(index * columnCount, (index + 1) * columnCount),
  );
  const summary = t('achievements.summary', { earned: earned.length, total: ordered.length });
  return (
    <>
      <HeroCard watermark="trophy">
        <SectionLabel label={t('achievements.yourProgress')} color="onBrandSecondary" />
        <Text variant="heading" color="onBrand">
          {summary}
        </Text>
        <ProgressBar label={summary} value={earned.length} total={ordered.length} tone="onBrand" />
      </HeroCard>
      {rows.map((row, index) => (
        <Row key={index} gap={spacing.gap} align="stretch">
          {row.map((achievement) => (
            <AchievementCard key={achievement.key} achievement={achievement} />
          ))}
        </Row>
      ))}
    </>
  );
}

function AchievementGridSkeleton() {
  return (
    <>
      <Skeleton height={98} radius={radii.card} />
      <SkeletonList count={3}>
        <Row gap={spacing.gap}>
          <AchievementSkeleton />
          <AchievementSkeleton />
        </Row>
      </SkeletonList>
    </>
  );
}
