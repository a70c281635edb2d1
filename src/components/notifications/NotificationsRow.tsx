import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadCounts } from '../../hooks/notifications/useUnreadCounts';
import { CountBadge } from '../ui/CountBadge';
import { ListRow } from '../ui/ListRow';

export function NotificationsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notificationCount } = useUnreadCounts();
  return (
    <ListRow
      icon="notifications"
      title={t('notifications.title')}
      trailing={<CountBadge count={notificationCount} />}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
