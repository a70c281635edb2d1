import { useTranslation } from 'react-i18next';
import { STAFF_QUERY_OPTIONS, useStaffLogInfiniteQuery } from '../../api/staffEndpoints';
import type { ToneName } from '../../config/colors';
import { spacing } from '../../config/layout';
import type { StaffAction } from '../../generated/api';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { staff } from '../../i18n/en/staff';
import { SupportIllustration } from '../support/SupportIllustration';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { PagedList } from '../ui/PagedList';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

type ActionName = keyof typeof staff.log.actions;

const APPEARANCES: Record<ActionName, { icon: IconName; tone: ToneName }> = {
  setMemberPlan: { icon: 'ribbon', tone: 'history' },
  setMemberEntitlements: { icon: 'library', tone: 'science' },
  suspendMember: { icon: 'ban', tone: 'danger' },
  reinstateMember: { icon: 'person-add', tone: 'success' },
  replyToMemberTicket: { icon: 'chatbubble', tone: 'geography' },
  closeMemberTicket: { icon: 'checkmark-done', tone: 'geography' },
  approveCoordinatorApplication: { icon: 'home', tone: 'success' },
  rejectCoordinatorApplication: { icon: 'home', tone: 'other' },
  restoreReportedTarget: { icon: 'flag', tone: 'success' },
  removeReportedTarget: { icon: 'flag', tone: 'danger' },
  completeDeletionRequest: { icon: 'trash', tone: 'danger' },
};

/** A newer server may log an action that this version does not know. */
const UNKNOWN_APPEARANCE = { icon: 'time', tone: 'other' } as const;

export function ActionLog() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useStaffLogInfiniteQuery(undefined, STAFF_QUERY_OPTIONS)}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <ActionEntry entry={entry} />}
      empty={
        <EmptyState
          illustration={<SupportIllustration />}
          title={t('staff.log.emptyTitle')}
          message={t('staff.log.emptyMessage')}
        />
      }
    />
  );
}

function ActionEntry({ entry }: { entry: StaffAction }) {
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const { staffEmail, targetEmail, createdAt } = entry;
  const action = entry.action as ActionName;
  const time = `${format(createdAt, 'shortDate')}, ${format(createdAt, 'time')}`;
  return (
    <Card>
      <Row gap={spacing.gap} align="flex-start">
        <IconTile {...(APPEARANCES[action] ?? UNKNOWN_APPEARANCE)} size={36} />
        <Column fills gap={2}>
          <Text weight="medium">{t(`staff.log.actions.${action}`, action)}</Text>
          {targetEmail && (
            <Text variant="metadata" selectable>
              {targetEmail}
            </Text>
          )}
          <Text variant="caption" weight="regular" color="secondaryText">
            {staffEmail ?? t('staff.log.formerStaff')} · {time}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
