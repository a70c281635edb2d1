import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupCard } from '../../components/community/GroupCard';
import { ConversationIllustration } from '../../components/community/illustrations';
import { PostList } from '../../components/community/PostList';
import { OfflineBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState, NoMatchState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { Footer, Screen, Toolbar } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { cleanLine } from '../../domain/text';
import { useGroup } from '../../hooks/community/useGroups';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';

export function GroupScreen({ navigation, route }: ScreenProps<'Group'>) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const group = useGroup(groupId);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(cleanLine(searchText));

  return (
    <Screen header={<StackHeader title={group?.name ?? t('community.groups.title')} />}>
      <Toolbar>
        <SearchField
          label={t('community.groups.search')}
          value={searchText}
          onChange={setSearchText}
        />
        <OfflineBanner />
      </Toolbar>
      <PostList
        filter={{ groupId, query }}
        bottomPadding={0}
        header={group && !query && <GroupCard group={group} />}
        empty={
          query ? (
            <NoMatchState query={query} onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              illustration={<ConversationIllustration />}
              title={t('community.groups.empty.title')}
              message={t('community.groups.empty.message')}
            />
          )
        }
      />
      <Footer>
        <Button
          icon="add"
          label={t('community.groups.ask')}
          onPress={() => navigation.navigate('PostEditor', { kind: 'question', groupId })}
        />
      </Footer>
    </Screen>
  );
}
