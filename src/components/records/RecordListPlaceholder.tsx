import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../config/layout';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasSnapshot } from '../../store/entitySelectors';
import { StartDraftButton } from '../assistant/StartDraftButton';
import { FirstPullState } from '../sync/FirstPullState';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { RecordsIllustration } from './RecordsIllustration';

/** What the list shows while the phone holds no record: loading, failed or empty. */
export function RecordListPlaceholder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useAppSelector(selectHasSnapshot)) return <FirstPullState skeleton={<RecordSkeleton />} />;
  return (
    <EmptyState
      illustration={<RecordsIllustration />}
      title={t('records.empty.title')}
      message={t('records.empty.message')}
    >
      <Button
        icon="add"
        label={t('records.new')}
        onPress={() => navigation.navigate('RecordEditor', {})}
      />
      <StartDraftButton />
    </EmptyState>
  );
}

function RecordSkeleton() {
  return (
    <Card>
      <Row gap={spacing.gap}>
        <Column fills>
          <Skeleton width={96} height={22} />
          <Skeleton width="70%" height={16} />
          <Skeleton height={28} />
        </Column>
        <Skeleton width={84} height={92} />
      </Row>
    </Card>
  );
}
