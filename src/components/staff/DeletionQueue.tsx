import { useTranslation } from 'react-i18next';
import { STAFF_QUERY_OPTIONS, useDeletionQueueInfiniteQuery } from '../../api/staffEndpoints';
import { countDaysLeft } from '../../domain/staff/deadlines';
import {
  useCompleteDeletionRequestMutation,
  type QueuedDeletionRequest,
} from '../../generated/api';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsOnline } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { QueueList } from './QueueList';
import { StaffMemberRow } from './StaffMemberRow';

const URGENT_DAY_COUNT = 7;

export function DeletionQueue() {
  return (
    <QueueList
      query={useDeletionQueueInfiniteQuery(undefined, STAFF_QUERY_OPTIONS)}
      getKey={(request) => request.id}
      renderItem={(request) => <DeletionEntry request={request} />}
    />
  );
}

function DeletionEntry({ request }: { request: QueuedDeletionRequest }) {
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const isOnline = useIsOnline();
  const runConfirmed = useConfirmedAction();
  const [completeRequest] = useCompleteDeletionRequestMutation();
  const daysLeft = countDaysLeft(request.dueAt, useToday());

  function confirmDeletion() {
    void runConfirmed({
      title: t('staff.deletions.title'),
      message: t('staff.deletions.message', { email: request.member.email }),
      confirmLabel: t('staff.deletions.confirm'),
      successMessage: t('staff.deletions.done'),
      perform: () => completeRequest({ id: request.id }).unwrap(),
    });
  }

  return (
    <Card testID="queue-entry">
      <Row justify="space-between" wraps>
        <Tag
          icon="time-outline"
          tone={daysLeft <= URGENT_DAY_COUNT ? 'danger' : 'warning'}
          label={t(daysLeft < 0 ? 'staff.deletions.daysLate' : 'staff.deletions.daysLeft', {
            count: Math.abs(daysLeft),
          })}
        />
        <Text variant="metadata" color="secondaryText">
          {t('staff.deletions.requested', { date: format(request.requestedAt, 'shortDayMonth') })}
        </Text>
      </Row>
      <StaffMemberRow member={request.member} />
      <Button
        isCompact
        variant="secondaryDanger"
        label={t('staff.deletions.complete')}
        isDisabled={!isOnline}
        onPress={confirmDeletion}
      />
    </Card>
  );
}
