import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../config/layout';
import type { Achievement } from '../../generated/api';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Skeleton } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Medal } from './Medal';

const MEDAL_SIZE = 60;

export function AchievementCard({ achievement }: { achievement: Achievement }) {
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const { key, progress, target, unlockedAt } = achievement;
  const name = t(`achievements.badges.${key}.name`);
  const progressKey = key === 'plan_week_done' && target > 1 ? 'stepProgress' : 'progress';
  return (
    <Card testID="achievement" style={styles.card}>
      <Medal achievementKey={key} isEarned={unlockedAt !== null} size={MEDAL_SIZE} />
      <Column gap={2} style={styles.text}>
        <Text weight="semibold" isCentered>
          {name}
        </Text>
        {!unlockedAt && (
          <Text variant="caption" weight="regular" color="secondaryText" isCentered>
            {t(`achievements.badges.${key}.goal`)}
          </Text>
        )}
      </Column>
      <ProgressBar
        label={name}
        value={progress}
        total={target}
        tone={unlockedAt ? 'accent' : 'primary'}
      />
      <Text variant="metadata" color="secondaryText" isCentered>
        {unlockedAt
          ? t('achievements.earnedOn', { date: format(unlockedAt, 'shortDayMonth') })
          : t(`achievements.${progressKey}`, { progress, target })}
      </Text>
    </Card>
  );
}

export function AchievementSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width={MEDAL_SIZE} height={MEDAL_SIZE} radius={radii.round} />
      <Skeleton width="70%" height={14} />
      <Skeleton height={6} />
      <Skeleton width="45%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', paddingTop: 18 },
  text: { flexGrow: 1 },
});
