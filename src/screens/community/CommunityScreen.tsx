import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedPane } from '../../components/community/FeedPane';
import { GroupsPane } from '../../components/community/GroupsPane';
import { ConversationsPane } from '../../components/messages/ConversationsPane';
import { TabHeader } from '../../components/TabHeader';
import { OfflineBanner } from '../../components/ui/Banner';
import { Screen, Toolbar } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useUnreadCounts } from '../../hooks/notifications/useUnreadCounts';

export function CommunityScreen() {
  const { t } = useTranslation();
  const [pane, setPane] = useState<'feed' | 'groups' | 'messages'>('feed');
  const { messageCount } = useUnreadCounts();
  return (
    <Screen header={<TabHeader title={t('tabs.Community')} />}>
      <Toolbar>
        <SegmentedControl
          value={pane}
          onChange={setPane}
          segments={[
            { value: 'feed', label: t('community.feed.title') },
            { value: 'groups', label: t('community.groups.title') },
            { value: 'messages', label: t('messages.title'), count: messageCount },
          ]}
        />
        <OfflineBanner />
      </Toolbar>
      {pane === 'feed' && <FeedPane />}
      {pane === 'groups' && <GroupsPane />}
      {pane === 'messages' && <ConversationsPane onBrowseFeed={() => setPane('feed')} />}
    </Screen>
  );
}
