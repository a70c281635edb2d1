import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radii, sizes, spacing } from '../../config/layout';
import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';
import { Column, Row } from './Stack';

const PULSE = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 12, radius = radii.field }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.track }} />;
}

interface SkeletonListProps {
  count?: number;
  /** One item in the shape of the content. Defaults to a card with a tile and two lines. */
  children?: React.ReactNode;
}

export function SkeletonList({ count = 4, children = <RowSkeleton /> }: SkeletonListProps) {
  const { t } = useTranslation();
  const reducesMotion = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.gap }, !reducesMotion && PULSE]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index}>{children}</View>
      ))}
    </Animated.View>
  );
}

function RowSkeleton() {
  return (
    <Card>
      <Row gap={spacing.gap}>
        <Skeleton width={sizes.tile} height={sizes.tile} />
        <Column fills gap={spacing.smallGap}>
          <Skeleton width="60%" height={14} />
          <Skeleton width="85%" />
        </Column>
      </Row>
    </Card>
  );
}
