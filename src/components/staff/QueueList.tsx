import { useTranslation } from 'react-i18next';
import { useGetQueueCountsQuery } from '../../generated/api';
import { SupportIllustration } from '../support/SupportIllustration';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { FieldRow } from '../ui/FieldRow';
import { PagedList, type PagedListProps } from '../ui/PagedList';
import { Skeleton } from '../ui/Skeleton';
import { Row } from '../ui/Stack';

export function QueueList<Item>({ query, empty, ...listProps }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const counts = useGetQueueCountsQuery();
  return (
    <PagedList
      query={{ ...query, refetch: () => Promise.all([query.refetch(), counts.refetch()]) }}
      skeleton={<DecisionSkeleton />}
      empty={
        empty ?? (
          <EmptyState
            illustration={<SupportIllustration />}
            title={t('staff.empty.title')}
            message={t('staff.empty.message')}
          />
        )
      }
      {...listProps}
    />
  );
}

function DecisionSkeleton() {
  return (
    <Card>
      <Row justify="space-between">
        <Skeleton width={128} height={24} />
        <Skeleton width={60} />
      </Row>
      <Skeleton height={70} />
      <Skeleton width="60%" />
      <FieldRow>
        <Skeleton height={40} />
        <Skeleton height={40} />
      </FieldRow>
    </Card>
  );
}
