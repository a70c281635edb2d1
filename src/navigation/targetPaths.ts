import type { RootStackParamList } from './types';

export type TargetRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** By a notification's `targetPath`, with `:id` in place of its UUID. */
const TARGETS: Record<string, (id: string) => TargetRoute> = {
  '/posts/:id': (postId) => ({ name: 'Post', params: { postId } }),
  '/conversations/:id': (conversationId) => ({ name: 'Conversation', params: { conversationId } }),
  '/villas/:id': (villaId) => ({ name: 'VillaDetail', params: { villaId } }),
  '/villas/:id/panel': (villaId) => ({ name: 'CoordinatorPanel', params: { villaId } }),
  '/coordinator-application': () => ({ name: 'CoordinatorApplication' }),
  '/tickets/:id': (ticketId) => ({ name: 'Ticket', params: { ticketId } }),
  '/achievements': () => ({ name: 'Achievements' }),
  '/notifications': () => ({ name: 'Notifications' }),
};

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

export function findTargetRoute(targetPath: string): TargetRoute | undefined {
  const buildRoute = TARGETS[targetPath.replace(UUID, ':id')];
  return buildRoute?.(UUID.exec(targetPath)?.[0] ?? '');
}

/** A path that this version of the app does not know leads to the notification list. */
export function resolveTargetPath(targetPath: string): TargetRoute {
  return findTargetRoute(targetPath) ?? { name: 'Notifications' };
}
