import { useTranslation } from 'react-i18next';
import { AchievementsRow } from '../../components/achievements/AchievementsRow';
import { AssistantRow } from '../../components/assistant/AssistantRow';
import { ChildrenOverview } from '../../components/children/ChildrenOverview';
import { NotificationsRow } from '../../components/notifications/NotificationsRow';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { TabHeader } from '../../components/TabHeader';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { ScrollScreen } from '../../components/ui/Screen';
import { VillasRow } from '../../components/villas/VillasRow';
import { useSignOut } from '../../hooks/auth/useSignOut';

export function MoreScreen() {
  const { t } = useTranslation();
  const [signOut] = useSignOut();
  return (
    <ScrollScreen header={<TabHeader title={t('tabs.More')} />}>
      <ProfileCard />
      <ChildrenOverview />
      <RowGroup>
        <AssistantRow />
<VillasRow />
        <AchievementsRow />
      </RowGroup>
      <RowGroup>
        <NotificationsRow />
        <ListRow
          icon="log-out"
          tone="other"
          title={t('auth.signOut.action')}
          hasChevron={false}
          onPress={signOut}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
