import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../config/layout';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasSnapshot } from '../../store/entitySelectors';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState, ErrorState } from '../ui/EmptyState';
import { Skeleton, SkeletonList } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { PlanIllustration } from './PlanIllustration';

/** Before the first pull ends: skeletons, or why it failed. */
export function PlanLoadingState() {
  const { sync } = useRuntime();
  const { isOnline, syncErrorCode } = useAppSelector((state) => state.connection);
  const code = isOnline ? syncErrorCode : 'network';
  if (code) return <ErrorState error={{ code }} onRetry={sync.synchronize} />;
  return (
    <SkeletonList count={6}>
      <Card>
        <Row gap={spacing.gap}>
          <Skeleton width={44} height={44} />
          <Column fills gap={spacing.smallGap}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="45%" height={12} />
          </Column>
        </Row>
      </Card>
    </SkeletonList>
  );
}

/** What the plan shows while there is no unit. */
export function PlanPlaceholder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useAppSelector(selectHasSnapshot)) return <PlanLoadingState />;
  return (
    <EmptyState
      illustration={<PlanIllustration />}
      title={t('plan.empty.title')}
      message={t('plan.empty.message')}
    >
      <Button
        icon="add"
        label={t('plan.units.new')}
        onPress={() => navigation.navigate('UnitEditor', {})}
      />
      <Button
        variant="secondary"
        label={t('plan.empty.addItem')}
        onPress={() => navigation.navigate('PlanItemEditor', {})}
      />
    </EmptyState>
  );
}
