import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTIFICATION_APPEARANCES } from '../../components/notifications/NotificationContent';
import { OfflineBanner } from '../../components/ui/Banner';
import { StackHeader } from '../../components/ui/Header';
import { RowGroup } from '../../components/ui/ListRow';
import { PendingScreen } from '../../components/ui/PendingScreen';
import { ScrollScreen } from '../../components/ui/Screen';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import {
  useGetNotificationSettingsQuery,
  useSetNotificationSettingsMutation,
  type NotificationType,
} from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useStore';

const TYPES = Object.keys(NOTIFICATION_APPEARANCES) as NotificationType[];

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useGetNotificationSettingsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [saveSettings] = useSetNotificationSettingsMutation();
  // Shown at once, and dropped if the server refuses it.
  const [chosenTypes, setChosenTypes] = useState<NotificationType[] | null>(null);
  const disabledTypes = chosenTypes ?? query.data?.disabledTypes ?? [];

  const [switchType] = useAction(async (type: NotificationType, isOn: boolean) => {
    const nextTypes = isOn
      ? disabledTypes.filter((entry) => entry !== type)
      : [...disabledTypes, type];
    setChosenTypes(nextTypes);
    try {
      await saveSettings({ notificationSettings: { disabledTypes: nextTypes } }).unwrap();
    } catch (error) {
      setChosenTypes(chosenTypes);
      throw error;
    }
  });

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
