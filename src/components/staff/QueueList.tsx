import { useTranslation } from 'react-i18next';
import { SupportIllustration } from '../support/SupportIllustration';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { FieldRow } from '../ui/FieldRow';
import { PagedList, type PagedListProps } from '../ui/PagedList';
import { Skeleton } from '../ui/Skeleton';
import { Row } from '../ui/Stack';

/** Staff share the queues, so each is loaded afresh whenever it is shown. */
export const QUEUE_OPTIONS = { refetchOnMountOrArgChange: true };

export function QueueList<Item>(props: PagedListProps<Item>) {
  const { t } = useTranslation();
  return (
    <PagedList
      skeleton={<DecisionSkeleton />}
      empty={
        <EmptyState
          illustration={<SupportIllustration />}
          title={t('staff.empty.title')}
          message={t('staff.empty.message')}
        />
      }
      {...props}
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
