import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STAFF_QUERY_OPTIONS, useMemberSearchInfiniteQuery } from '../../api/staffEndpoints';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { NoMatchState } from '../ui/EmptyState';
import { RowGroup } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Toolbar } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { StaffMemberRow } from './StaffMemberRow';

export function MemberSearch() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  return (
    <>
      <Toolbar>
        <SearchField label={t('staff.members.search')} value={text} onChange={setText} />
      </Toolbar>
      <PagedList
        query={useMemberSearchInfiniteQuery({ query }, STAFF_QUERY_OPTIONS)}
        getKey={(member) => member.id}
        renderItem={(member) => (
          <RowGroup>
            <StaffMemberRow member={member} />
          </RowGroup>
        )}
        empty={<NoMatchState query={query} onClear={() => setText('')} />}
      />
    </>
  );
}
