import type * as english from '../en/notifications';

export const notifications: typeof english.notifications = {};
