import { useTranslation } from 'react-i18next';
import { STAFF_QUERY_OPTIONS, useStaffLogInfiniteQuery } from '../../api/staffEndpoints';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { staff } from '../../i18n/en/staff';
import { SupportIllustration } from '../support/SupportIllustration';
import { EmptyState } from '../ui/EmptyState';
import { ListRow, RowGroup } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';

type ActionName = keyof typeof staff.log.actions;

export function ActionLog() {
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  return (
    <PagedList
      query={useStaffLogInfiniteQuery(undefined, STAFF_QUERY_OPTIONS)}
      getKey={(entry) => entry.id}
      renderItem={({ action, staffEmail, targetEmail, createdAt }) => (
        <RowGroup>
          <ListRow
            icon="time"
            tone="other"
            title={[t(`staff.log.actions.${action as ActionName}`, action), targetEmail]
              .filter(Boolean)
              .join(' · ')}
            subtitle={`${staffEmail ?? t('staff.log.formerStaff')} · ${format(createdAt, 'shortDate')}, ${format(createdAt, 'time')}`}
          />
        </RowGroup>
      )}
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
