import { useTranslation } from 'react-i18next';
import { NOTIFICATION_APPEARANCES } from '../../components/notifications/appearances';
import { OfflineBanner } from '../../components/ui/Banner';
import { StackHeader } from '../../components/ui/Header';
import { RowGroup } from '../../components/ui/ListRow';
import { PendingScreen } from '../../components/ui/PendingScreen';
import { ScrollScreen } from '../../components/ui/Screen';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { type NotificationType } from '../../generated/api';
import { useNotificationSettings } from '../../hooks/settings/useNotificationSettings';
import { useIsOnline } from '../../hooks/useStore';

const TYPES = Object.keys(NOTIFICATION_APPEARANCES) as NotificationType[];

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { query, disabledTypes, switchType } = useNotificationSettings();

  if (!query.data) return <PendingScreen title={t('settings.notifications.title')} query={query} />;
  return (
    <ScrollScreen header={<StackHeader title={t('settings.notifications.title')} />}>
      <OfflineBanner />
      <RowGroup>
        {TYPES.map((type) => (
          <SwitchRow
            key={type}
            {...NOTIFICATION_APPEARANCES[type]}
            title={t(`settings.notifications.types.${type}`)}
            isOn={!disabledTypes.includes(type)}
            isDisabled={!isOnline}
            onChange={(isOn) => switchType(type, isOn)}
          />
        ))}
      </RowGroup>
      <Text variant="metadata" color="secondaryText">
        {t('settings.notifications.explanation')}
      </Text>
    </ScrollScreen>
  );
}
