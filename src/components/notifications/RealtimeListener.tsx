import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { communityApi, type AppThunk } from '../../api/communityEndpoints';
import { refreshPost } from '../../api/postCache';
import type { MemberNotification, NotificationType } from '../../generated/api';
import { useNotificationTarget } from '../../hooks/notifications/useNotificationTarget';
import { usePushToken } from '../../hooks/notifications/usePushToken';
import { useSocketConnection } from '../../hooks/notifications/useSocketConnection';
import { useSocketEvents } from '../../hooks/notifications/useSocketEvents';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch } from '../../hooks/useStore';
import { resolveTargetPath } from '../../navigation/targetPaths';
import { NotificationBanner } from './NotificationBanner';

const { invalidateTags } = communityApi.util;

/** On its open target, a notification of these types is plain to see and needs no banner. */
const SELF_EVIDENT_TYPES: NotificationType[] = ['like', 'comment', 'reply', 'message', 'support'];

function refreshNotifiedData({ type, data, targetPath }: MemberNotification): AppThunk {
  return (dispatch) => {
    dispatch(invalidateTags(['notificationPages']));
    if (type === 'villa') dispatch(invalidateTags(['villas', 'accounts']));
    if (type === 'support') dispatch(invalidateTags(['support']));
    if (data.event === 'content_removed') dispatch(invalidateTags(['posts', 'thread', 'messages']));
    const target = resolveTargetPath(targetPath);
    if (target.name === 'Post' && target.params) void dispatch(refreshPost(target.params.postId));
  };
}

/** Holds the socket and the push registration, and shows a banner for each notification. */
export function RealtimeListener() {
  // Listeners first, so that none misses the first connection.
  useSocketEvents();
  useSocketConnection();
  usePushToken();
  const { push } = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  const dispatch = useAppDispatch();
  const { isTargetOpen, markRead, openTarget } = useNotificationTarget();
  const [shown, setShown] = useState<MemberNotification | null>(null);

  const isListOpen = () => navigation?.getCurrentRoute()?.name === 'Notifications';

  const receiveNotification = useEffectEvent((notification: MemberNotification) => {
    dispatch(refreshNotifiedData(notification));
    if (isListOpen()) return;
    if (isTargetOpen(notification) && SELF_EVIDENT_TYPES.includes(notification.type)) {
      markRead(notification);
    } else {
      setShown(notification);
    }
  });
  useEffect(() => push.onReceive((notification) => receiveNotification(notification)), [push]);

  // The banner would cover the same notification in the list, or the screen that it announces.
  const dismissRedundantBanner = useEffectEvent(() => {
    if (shown && (isListOpen() || isTargetOpen(shown))) setShown(null);
  });
  useEffect(() => navigation?.addListener('state', () => dismissRedundantBanner()), [navigation]);

  if (!shown) return null;
  return (
    <NotificationBanner
      key={shown.id}
      notification={shown}
      onOpen={() => openTarget(shown)}
      onDismiss={() => setShown(null)}
    />
  );
}
