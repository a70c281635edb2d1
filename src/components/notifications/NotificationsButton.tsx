import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadCounts } from '../../hooks/notifications/useUnreadCounts';
import { IconButton } from '../ui/IconButton';

export function NotificationsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCounts().notificationCount;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('notifications.buttonLabel', { count }) : t('notifications.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
