import { API_URL, createMember, getSeedMember } from '../support/api';
import { choosePhoto, expect, getField, openApp, openTab, pressButton, test } from '../support/app';
import { createPost, getCard, openCommunity, pressInCard, reportPost } from '../support/community';
import { pressCard, sendMessage } from '../support/library';
import { getRecordCard } from '../support/records';
import { captureScreen } from './capture';
import {
  captureDialog,
  captureLoadStates,
  captureOffline,
  captureSubmitting,
} from './requestStates';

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

test('community of a new member', async ({ page }) => {
  const member = await createMember();
  await openCommunity(page, member);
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

test('sharing a record', async ({ page }) => {
  await openApp(page, await getSeedMember('member'));
  await getRecordCard(page, 'The beans sprouted').click();
  await pressButton(page, 'Share with the community');
  await captureScreen(page, 'share-record');
});

test('feed states', async ({ page }) => {
  const member = await createMember();
  await captureLoadStates(page, 'feed', '/posts', () => openCommunity(page, member));
  await expect(getCard(page, 'post', 'Fractions finally clicked').getByRole('img')).toBeVisible();
  await captureOffline(page, 'feed');
  await page.route(`${API_URL}/posts*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openCommunity(page, member);
  await captureScreen(page, 'feed-empty');
});

test('post editor states', async ({ page }) => {
  await openCommunity(page, await createMember());
  await pressCard(page, 'How did today go?');
  await getField(page, 'Your post').fill('We read all morning. '.repeat(96));
  await pressButton(page, 'Post');
  await captureScreen(page, 'post-editor-invalid');
  await getField(page, 'Your post').fill('We read all morning.');
  await captureOffline(page, 'post-editor');
  await captureSubmitting(page, 'post-editor', '/posts', 'Post');
  await pressButton(page, 'Close');
  await captureScreen(page, 'post-editor-discard');
});

test('post states', async ({ page }) => {
  const member = await createMember();
  const post = await createPost(member, 'We took fractions to the bakery.');
  await openCommunity(page, member);
  const card = getCard(page, 'post', post.text);
  await captureLoadStates(page, 'post', '/posts/.+/comments', () => pressInCard(card, 'Comments'));
  await sendMessage(page, 'Write a comment…', 'Half a dozen rolls, two quarters of cake.');
  await captureScreen(page, 'post-commented');
  await pressInCard(card, 'More options');
  await captureDialog(page, 'post-delete', () => pressButton(page, 'Delete post'));
  await pressButton(page, 'Back');
  await member.request('DELETE', `/posts/${post.id}`);
  await pressInCard(card, 'Comments');
  await captureScreen(page, 'post-not-found');
});

test('group states', async ({ page }) => {
  await openApp(page, await createMember());
  await captureLoadStates(page, 'groups', '/groups', async () => {
    await openTab(page, 'Community');
    await openTab(page, 'Groups');
  });
  await page.getByRole('searchbox', { name: 'Search all questions' }).fill('oboe');
  await captureScreen(page, 'groups-no-match');
  await pressButton(page, 'Clear filters');
  await page.route(`${API_URL}/posts*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await pressInCard(getCard(page, 'group', 'Grammar'), 'Grammar');
  await captureScreen(page, 'group-empty');
});
