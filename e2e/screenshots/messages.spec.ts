import { createMember, getSeedMember } from '../support/api';
import { expect, getField, pressButton, test } from '../support/app';
import {
  createPost,
  getCard,
  openCommunity,
  openMessages,
  pressInCard,
} from '../support/community';
import { sendMessage } from '../support/library';
import { captureScreen } from './capture';
import { captureLoadStates } from './requestStates';

test('conversations', async ({ page }) => {
  await openCommunity(page, await getSeedMember('member'));
  await openMessages(page);
  await captureScreen(page, 'conversations');
  await getCard(page, 'conversation', 'Helena Lima').click();
  await captureScreen(page, 'conversation');
  await page.context().setOffline(true);
  await getField(page, 'Message').fill('Will do. See you there!');
  await pressButton(page, 'Send');
  await captureScreen(page, 'conversation-offline');
  await getCard(page, 'message', 'Will do').click();
  await captureScreen(page, 'message-menu');
});

test('conversation list states', async ({ page }) => {
  await openCommunity(page, await createMember());
  await captureLoadStates(page, 'conversations', '/conversations', () => openMessages(page));
  await captureScreen(page, 'conversations-empty');
});

test('profile and conversation states', async ({ page }) => {
  const [member, author] = await Promise.all([
    createMember(),
    createMember({ displayName: 'Rita Alves' }),
  ]);
  const post = await createPost(author, 'Who else is reading Monteiro Lobato?');
  await openCommunity(page, member);
  await captureLoadStates(page, 'member-profile', '/members/[^/]+', () =>
    pressInCard(getCard(page, 'post', post.text), 'Rita Alves'),
  );
  await captureLoadStates(page, 'conversation', '/conversations/.+/messages', () =>
    pressButton(page, 'Message'),
  );
  await author.request('PUT', `/members/${member.id}/block`);
  await sendMessage(page, 'Message', 'We are, one chapter a day.');
  await captureScreen(page, 'conversation-failed');
  await pressButton(page, 'More options');
  await captureScreen(page, 'conversation-menu');
  await pressButton(page, 'Close');
  // Reconnecting refetches the conversation and the profile, which the block now hides.
  await page.context().setOffline(true);
  await expect(page.getByText('Messages will be sent')).toBeVisible();
  await page.context().setOffline(false);
  await captureScreen(page, 'conversation-not-found');
  await pressButton(page, 'Back');
  await captureScreen(page, 'member-profile-not-found');
  await author.request('DELETE', `/posts/${post.id}`);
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
  await pressButton(page, 'Unblock');
  await captureScreen(page, 'blocked-members-empty');
});
