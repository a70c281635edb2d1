import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { communityApi, refreshPost } from '../../api/communityEndpoints';
import type { MemberNotification } from '../../generated/api';
import { useNotificationTarget } from '../../hooks/notifications/useNotificationTarget';
import { usePushToken } from '../../hooks/notifications/usePushToken';
import { useSocketConnection } from '../../hooks/notifications/useSocketConnection';
import { useSocketEvents } from '../../hooks/notifications/useSocketEvents';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch } from '../../hooks/useStore';
import { resolveTargetPath } from '../../navigation/targetPaths';
import { NotificationBanner } from './NotificationBanner';

const { invalidateTags } = communityApi.util;

/** Holds the socket and the push registration, and shows a banner for each notification. */
export function RealtimeListener() {
  // Listeners first, so that none misses the first connection.
  useSocketEvents();
  useSocketConnection();
  usePushToken();
  const { push } = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  const dispatch = useAppDispatch();
  const { isTargetOpen, openTarget } = useNotificationTarget();
  const [shown, setShown] = useState<MemberNotification | null>(null);

  const receiveNotification = useEffectEvent((notification: MemberNotification) => {
    dispatch(invalidateTags(['notificationPages']));
    if (notification.type === 'villa') dispatch(invalidateTags(['villas', 'accounts']));
    if (notification.type === 'support') dispatch(invalidateTags(['support']));
    const target = resolveTargetPath(notification.targetPath);
    if (target.name === 'Post' && target.params) void dispatch(refreshPost(target.params.postId));
    if (notification.type === 'achievement' || !isTargetOpen(notification)) setShown(notification);
  });
  useEffect(() => push.onReceive((notification) => receiveNotification(notification)), [push]);

  // The banner would cover the same notification in the list, or the screen that it announces.
  const dismissRedundantBanner = useEffectEvent(() => {
    const isListOpen = navigation?.getCurrentRoute()?.name === 'Notifications';
    if (shown && (isListOpen || isTargetOpen(shown))) setShown(null);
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
