import { buildNotification, MARINA } from '../../../dev/testing/community';
import { i18n } from '../../i18n';
import { describeNotification } from './notificationText';

function getTitle(overrides, language = 'en') {
  return describeNotification(buildNotification(overrides), i18n.getFixedT(language)).title;
}

test.each([
  ['like', {}, 'Marina Costa liked your post'],
  ['comment', {}, 'Marina Costa commented on your post'],
  ['reply', {}, 'Marina Costa answered your question'],
  ['reply', { event: 'marked_helpful' }, 'Marina Costa marked your answer as helpful'],
  ['message', {}, 'Marina Costa sent you a message'],
  ['villa', { event: 'join_requested', villaName: 'Ipê' }, 'Marina Costa asked to join Ipê'],
  ['villa', { event: 'not_known_yet', villaName: 'Ipê' }, 'There is news from Ipê'],
  ['support', { event: 'ticket_answered' }, 'The Candeia team answered your request'],
  ['achievement', { key: 'streak_7' }, 'New badge: 7-day streak'],
])('%s with %j reads “%s”', (type, data, expected) => {
  expect(getTitle({ type, data })).toBe(expected);
});

test('a notification is worded in the reader’s language', () => {
  expect(getTitle({ type: 'like' }, 'pt-BR')).toBe('Marina Costa curtiu sua publicação');
});

test('an actor with no name is a Candeia member', () => {
  const actor = { ...MARINA, displayName: '' };

  expect(getTitle({ type: 'like', actor })).toBe('Candeia member liked your post');
});
