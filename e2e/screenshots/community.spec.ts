import { API_URL, createMember, getSeedMember } from '../support/api';
import { choosePhoto, expect, getField, openApp, openTab, pressButton, test } from '../support/app';
import {
  createPost,
  getCard,
  openCommunity,
  openMessages,
  openNotifications,
  pressInCard,
  reportPost,
} from '../support/community';
import { getRecordCard } from '../support/records';
import { captureScreen } from './capture';

test('feed, post, report and profile', async ({ page }) => {
  await openCommunity(page, await getSeedMember('member'));
  const post = getCard(page, 'post', 'Fractions finally clicked');
  await expect(post.getByRole('img')).toBeVisible();
  await captureScreen(page, 'feed');
  await pressInCard(post, 'More options');
  await captureScreen(page, 'post-menu');
  await pressButton(page, 'Report post');
  await page.getByRole('radio', { name: 'Spam or selling' }).click();
  await captureScreen(page, 'report');
  await pressButton(page, 'Close');
  await pressInCard(post, 'Comments');
  await captureScreen(page, 'post');
  await pressInCard(post, 'Marina Costa');
  await captureScreen(page, 'member-profile');
});

test('groups and a thread', async ({ page }) => {
  await openCommunity(page, await getSeedMember('member'));
  await openTab(page, 'Groups');
  await captureScreen(page, 'groups');
  await pressInCard(getCard(page, 'group', 'Literacy'), 'Literacy');
  await captureScreen(page, 'group');
  await pressInCard(getCard(page, 'post', 'swapping b and d'), 'Answers');
  await captureScreen(page, 'group-thread');
  await pressButton(page, 'Back');
  await pressButton(page, 'Ask a question');
  await pressButton(page, 'Ask');
  await captureScreen(page, 'question-editor');
});

test('notifications, messages and achievements', async ({ page }) => {
  await openCommunity(page, await getSeedMember('member'));
  await openNotifications(page);
  await captureScreen(page, 'notifications');
  await pressButton(page, 'Back');
  await openMessages(page);
  await captureScreen(page, 'conversations');
  await getCard(page, 'conversation', 'Helena Lima').click();
  await captureScreen(page, 'conversation');
  await page.context().setOffline(true);
  await getField(page, 'Message').fill('Will do. See you there!');
  await pressButton(page, 'Send');
  await captureScreen(page, 'conversation-offline');
  await getCard(page, 'message', 'Will do').click();
  await pressButton(page, 'Delete message');
  await page.context().setOffline(false);
  await pressButton(page, 'Back');
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Achievements/ }).click();
  await captureScreen(page, 'achievements');
});

test('community of a new member', async ({ page }) => {
  const member = await createMember();
  await page.route(`${API_URL}/posts*`, (route) => route.abort());
  await openCommunity(page, member);
  await captureScreen(page, 'feed-error');
  await page.unrouteAll();
  await openMessages(page);
  await captureScreen(page, 'conversations-empty');
  await openNotifications(page);
  await captureScreen(page, 'notifications-empty');
  await pressButton(page, 'Back');
  await openTab(page, 'Feed');
  await page.getByRole('button', { name: 'How did today go?' }).click();
  await getField(page, 'Your post').fill('We planted three beans in three cups.');
  await choosePhoto(page);
  await captureScreen(page, 'post-editor');

  const post = await createPost(member, 'Workbooks for sale, half price.');
  await expect(page.getByTestId('notification-banner')).toBeVisible();
  await captureScreen(page, 'achievement-unlocked');
  for (const key of ['member', 'coordinator', 'staff']) {
    await reportPost(await getSeedMember(key), post);
  }
  await getCard(page, 'notification-banner', 'Your post was reported').click();
  await captureScreen(page, 'post-hidden');
});

test('a new conversation, a block and the blocked list', async ({ page }) => {
  await openCommunity(page, await createMember());
  await pressInCard(getCard(page, 'post', 'Fractions finally clicked'), 'Marina Costa');
  await pressButton(page, 'Message');
  await captureScreen(page, 'conversation-new');
  await pressButton(page, 'More options');
  await page.getByRole('button', { name: 'Block Marina Costa' }).click();
  await captureScreen(page, 'block');
  await pressButton(page, 'Block');
  await openMessages(page);
  await pressButton(page, 'Blocked members');
  await captureScreen(page, 'blocked-members');
});

test('sharing a record', async ({ page }) => {
  await openApp(page, await getSeedMember('member'));
  await getRecordCard(page, 'The beans sprouted').click();
  await pressButton(page, 'Share with the community');
  await captureScreen(page, 'share-record');
});

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('groups and achievements', async ({ page }) => {
    await openApp(page, await createMember());
    await openTab(page, 'Comunidade');
    await openTab(page, 'Grupos');
    await captureScreen(page, 'groups-pt');
    await openTab(page, 'Mais');
    await page.getByRole('button', { name: /^Conquistas/ }).click();
    await captureScreen(page, 'achievements-pt');
  });
});
