import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotificationPagesInfiniteQuery } from '../../api/communityEndpoints';
import { BellIllustration } from '../../components/notifications/BellIllustration';
import { NotificationContent } from '../../components/notifications/NotificationContent';
import { OfflineBanner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { TextLink } from '../../components/ui/TextLink';
import { radii } from '../../config/layout';
import { useMarkAllNotificationsReadMutation } from '../../generated/api';
import { useNotificationTarget } from '../../hooks/notifications/useNotificationTarget';
import { useUnreadCounts } from '../../hooks/notifications/useUnreadCounts';
import { useAction } from '../../hooks/useAction';
import { useElapsedTimeFormatter } from '../../hooks/useElapsedTimeFormatter';
import { useIsOnline } from '../../hooks/useStore';
import { createStyles } from '../../hooks/useTheme';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const query = useNotificationPagesInfiniteQuery();
  const formatElapsedTime = useElapsedTimeFormatter();
  const { openTarget } = useNotificationTarget();
  const count = useUnreadCounts().notificationCount;
  const [sendMarkAllRead] = useMarkAllNotificationsReadMutation();
  const [markAllRead, isMarking] = useAction(() => sendMarkAllRead().unwrap());

  return (
    <Screen header={<StackHeader title={t('notifications.title')} />}>
      <PagedList
        query={query}
        getKey={({ id }) => id}
        header={
          (!isOnline || count > 0) && (
            <>
              <OfflineBanner />
              {count > 0 && (
                <View style={styles.summary}>
                  <SectionLabel
                    label={t('notifications.unreadCount', { count })}
                    accessory={
                      <TextLink
                        icon="checkmark-done"
                        label={t('notifications.markAllRead')}
                        isDisabled={!isOnline || isMarking}
                        onPress={markAllRead}
                      />
                    }
                  />
                </View>
              )}
            </>
          )
        }
        renderItem={(notification) => (
          <Card testID="notification" style={styles.card} onPress={() => openTarget(notification)}>
            <NotificationContent
              notification={notification}
              time={formatElapsedTime(notification.createdAt)}
            />
            {!notification.read && (
              <View
                accessible
                role="img"
                aria-label={t('notifications.unread')}
                style={styles.dot}
              />
            )}
          </Card>
        )}
        empty={
          <EmptyState
            illustration={<BellIllustration />}
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  summary: { paddingTop: 12 },
  card: { flexDirection: 'row', alignItems: 'center' },
  dot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.primary },
}));
