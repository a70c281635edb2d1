import { useTranslation } from 'react-i18next';
import { AchievementsRow } from '../../components/achievements/AchievementsRow';
import { AssistantRow } from '../../components/assistant/AssistantRow';
import { ChildrenOverview } from '../../components/children/ChildrenOverview';
import { NotificationsRow } from '../../components/notifications/NotificationsRow';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { StaffConsoleRow } from '../../components/staff/StaffConsoleRow';
import { TabHeader } from '../../components/TabHeader';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { ScrollScreen } from '../../components/ui/Screen';
import { VillasRow } from '../../components/villas/VillasRow';
import { useAccount } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/types';

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const { t } = useTranslation();
  const { displayName, role } = useAccount();
  return (
    <ScrollScreen header={<TabHeader title={t('tabs.More')} />}>
      <ProfileCard />
      {!displayName && (
        <RowGroup>
          <ListRow
            icon="person"
            title={t('settings.profile.addName')}
            subtitle={t('settings.profile.addNameHint')}
            onPress={() => navigation.navigate('ProfileEditor')}
          />
        </RowGroup>
      )}
      {role === 'staff' && (
        <RowGroup>
          <StaffConsoleRow />
        </RowGroup>
      )}
      <ChildrenOverview />
      <RowGroup>
        <AssistantRow />
        <VillasRow />
        <AchievementsRow />
      </RowGroup>
      <RowGroup>
        <NotificationsRow />
        <ListRow
          icon="help-buoy"
          tone="geography"
          title={t('support.title')}
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          icon="settings"
          tone="other"
          title={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
