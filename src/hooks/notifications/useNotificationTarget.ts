import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';
import { shallowEqual } from 'react-redux';
import { useMarkNotificationReadMutation, type MemberNotification } from '../../generated/api';
import { resolveTargetPath } from '../../navigation/targetPaths';

/** Uses the container's navigation, because the banner is outside every screen. */
export function useNotificationTarget() {
  const navigation = useContext(NavigationContainerRefContext);
  const [sendRead] = useMarkNotificationReadMutation();

  function isTargetOpen({ targetPath }: MemberNotification): boolean {
    const target = resolveTargetPath(targetPath);
    const current = navigation?.getCurrentRoute();
    return current?.name === target.name && shallowEqual(current.params, target.params);
  }

  function markRead({ id, read }: MemberNotification): void {
    if (!read) void sendRead({ id });
  }

  function openTarget(notification: MemberNotification): void {
    markRead(notification);
    if (isTargetOpen(notification)) return;
    const { name, params } = resolveTargetPath(notification.targetPath);
    navigation?.dispatch(StackActions.push(name, params));
  }

  return { isTargetOpen, markRead, openTarget };
}
