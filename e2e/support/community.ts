import { randomUUID } from 'node:crypto';
import { openApp, openTab } from './app';

/** Tests share one feed, so each marks its text to find it again. */
export function buildUniqueText(text) {
  return `${text} ${randomUUID().slice(0, 8)}`;
}

export function createPost(member, text, fields = {}) {
  return member.request('POST', '/posts', { id: randomUUID(), text, ...fields });
}

export function createComment(member, post, text) {
  return member.request('POST', `/posts/${post.id}/comments`, { id: randomUUID(), text });
}

export function reportPost(member, post) {
  return member.request('POST', '/reports', {
    targetType: 'post',
    targetId: post.id,
    reason: 'spam',
  });
}

export async function openCommunity(page, member) {
  await openApp(page, member);
  await openTab(page, 'Community');
}

export function getCard(page, testId, text) {
  return page.getByTestId(testId).filter({ hasText: text, visible: true });
}

export function pressInCard(card, name) {
  return card.getByRole('button', { name }).click();
}

export function openMessages(page) {
  return page.getByRole('tab', { name: /^Messages/ }).click();
}

export function openNotifications(page) {
  return page
    .getByRole('button', { name: /^Notifications/ })
    .first()
    .click();
}
