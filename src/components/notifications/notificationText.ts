import type { TFunction } from 'i18next';
import type { MemberNotification } from '../../generated/api';
import { en } from '../../i18n/en';
import { getMemberName } from '../community/memberText';

export interface NotificationText {
  title: string;
  detail?: string;
}

/** A newer server may send an event or a badge that this version cannot word. */
export function isKeyOf<Table extends object>(
  table: Table,
  key: string | undefined,
): key is keyof Table & string {
  return key !== undefined && key in table;
}

export function describeNotification(
  { type, actor, data }: MemberNotification,
  t: TFunction,
): NotificationText {
  const { event, excerpt, key, villaName = '' } = data;
  const name = getMemberName(actor, t);

  if (type === 'villa') {
    const knownEvent = isKeyOf(en.notifications.villa, event) ? event : 'other';
    return { title: t(`notifications.villa.${knownEvent}`, { name, villaName }) };
  }
  if (type === 'support') {
    const knownEvent = isKeyOf(en.notifications.support, event) ? event : 'other';
    return { title: t(`notifications.support.${knownEvent}`) };
  }
  if (type === 'achievement') {
    if (!isKeyOf(en.achievements.badges, key)) return { title: t('achievements.unlocked') };
    return {
      title: t('notifications.achievement', { badge: t(`achievements.badges.${key}.name`) }),
      detail: t(`achievements.badges.${key}.praise`),
    };
  }
  const wording = event === 'marked_helpful' ? 'helpful' : type;
  return { title: t(`notifications.${wording}`, { name }), detail: excerpt };
}
