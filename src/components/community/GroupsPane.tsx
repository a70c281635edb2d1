import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cleanLine } from '../../domain/text';
import { useGroups } from '../../hooks/community/useGroups';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { ErrorState, NoMatchState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { Toolbar } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { SkeletonList } from '../ui/Skeleton';
import { GroupCard } from './GroupCard';
import { PostList } from './PostList';

export function GroupsPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groups, error, refetch } = useGroups();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(cleanLine(searchText));

  return (
    <>
      <Toolbar>
        <SearchField
          label={t('community.groups.searchAll')}
          value={searchText}
          onChange={setSearchText}
        />
      </Toolbar>
      {query ? (
        <PostList
          filter={{ query }}
          bottomPadding={0}
          empty={<NoMatchState query={query} onClear={() => setSearchText('')} />}
        />
      ) : (
        <List
          items={groups ?? []}
          getKey={({ id }) => id}
          renderItem={(group) => (
            <GroupCard
              group={group}
              onOpen={() => navigation.navigate('Group', { groupId: group.id })}
            />
          )}
          empty={
            error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList count={5} />
          }
          onRefresh={refetch}
          bottomPadding={0}
        />
      )}
    </>
  );
}
