import { createChild, createMember, createRecord, setPlan } from './support/api';
import {
  choosePhoto,
  expect,
  getField,
  getText,
  openApp,
  openTab,
  pressButton,
  test,
} from './support/app';
import {
  buildUniqueText,
  createComment,
  createPost,
  getCard,
  openCommunity,
  openMessages,
  openNotifications,
  pressInCard,
  reportPost,
} from './support/community';
import { sendMessage } from './support/library';
import { getRecordCard } from './support/records';

function createPair() {
  return Promise.all([createMember(), createMember({ displayName: 'Marina Costa' })]);
}

async function openProfileOfAuthor(page, postText, name) {
  await pressInCard(getCard(page, 'post', postText), name);
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Ana and Marina each have their conversation open, with Ana's greeting in it. */
async function startChat(page, secondPage) {
  const [ana, marina] = await createPair();
  const post = await createPost(marina, buildUniqueText('Hello from Marina'));
  await openCommunity(secondPage, marina);
  await openMessages(secondPage);
  await openCommunity(page, ana);
  await openProfileOfAuthor(page, post.text, 'Marina Costa');
  await pressButton(page, 'Message');
  await sendMessage(page, 'Message', 'Good morning!');
  await expect(secondPage.getByRole('tab', { name: 'Messages, 1' })).toBeVisible();
  await pressButton(secondPage, 'Dismiss');
  await getCard(secondPage, 'conversation', 'Good morning!').click();
  await expect(getCard(secondPage, 'message', 'Good morning!')).toBeVisible();
  return { ana, marina, post };
}

test('a like and a comment notify the author, and the notification opens the post', async ({
  page,
  openSecondDevice,
}) => {
  const [ana, marina] = await createPair();
  const text = buildUniqueText('The beans sprouted <b>today</b>');
  await openCommunity(page, ana);
  await page.getByRole('button', { name: 'How did today go?' }).click();
  await getField(page, 'Your post').fill(text);
  await choosePhoto(page);
  await pressButton(page, 'Post');
  await expect(getCard(page, 'notification-banner', 'New badge: First post')).toBeVisible();

  const marinaPage = await openSecondDevice();
  await openCommunity(marinaPage, marina);
  const post = getCard(marinaPage, 'post', text);
  await expect(post.getByRole('img')).toBeVisible();
  await pressInCard(post, 'Like, 0');
  await pressInCard(post, 'Comments, 0');
  await sendMessage(marinaPage, 'Write a comment…', 'How tall?');

  await expect(getCard(page, 'notification-banner', 'Marina Costa commented')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Notifications, 3 unread' })).toBeVisible();
  await pressButton(page, 'Dismiss');
  await openNotifications(page);
  await expect(getCard(page, 'notification', 'Marina Costa liked your post')).toBeVisible();
  await getCard(page, 'notification', 'Marina Costa commented on your post').click();
  await expect(getCard(page, 'comment', 'How tall?')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Like, 1' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getText(page, '2 unread')).toBeVisible();
  await pressButton(page, 'Mark all read');
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});

test('the answer that the asker marks as helpful moves to the top', async ({ page }) => {
  const [ana, marina] = await createPair();
  const text = buildUniqueText('Qual lição de frações?');
  await openCommunity(page, ana);
  await openTab(page, 'Groups');
  await pressInCard(getCard(page, 'group', 'Grammar'), 'Grammar');
  await pressButton(page, 'Ask a question');
  await getField(page, 'Your question').fill(text);
  await pressButton(page, 'Ask');
  await expect(getField(page, 'Write an answer…')).toBeVisible();

  const query = encodeURIComponent(`licao ${text.slice(-8)}`);
  const [question] = (await marina.request('GET', `/posts?query=${query}`)).items;
  await createComment(marina, question, 'Try cake.');
  await createComment(marina, question, 'Fold paper.');
  await pressInCard(getCard(page, 'comment', 'Fold paper.'), 'Mark as helpful');

  await expect(getCard(page, 'comment', 'Helpful answer')).toContainText('Fold paper.');
  const helpfulBox = await getCard(page, 'comment', 'Fold paper.').boundingBox();
  const otherBox = await getCard(page, 'comment', 'Try cake.').boundingBox();
  expect(helpfulBox.y).toBeLessThan(otherBox.y);
});

test('a chat loses and repeats nothing across a disconnection', async ({
  page,
  openSecondDevice,
}) => {
  const marinaPage = await openSecondDevice();
  await startChat(page, marinaPage);

  await page.context().setOffline(true);
  await sendMessage(page, 'Message', 'Written offline');
  await expect(getText(page, 'Waiting for a connection')).toBeVisible();
  await sendMessage(marinaPage, 'Message', 'Missed one');
  await sendMessage(marinaPage, 'Message', 'Missed two');
  await expect(getText(marinaPage, 'Sending…')).toHaveCount(0);
  await expect(getCard(page, 'message', 'Missed')).toHaveCount(0);
  await page.context().setOffline(false);

  const newestFirst = [/Written offline/, /Missed two/, /Missed one/, /Good morning!/];
  await expect(page.getByTestId('message')).toHaveText(newestFirst);
  await expect(marinaPage.getByTestId('message')).toHaveText(newestFirst);
  await expect(getText(page, 'Sending…')).toHaveCount(0);
});

test('a block hides posts and stops messages until it is lifted', async ({
  page,
  openSecondDevice,
}) => {
  const marinaPage = await openSecondDevice();
  const { post } = await startChat(page, marinaPage);

  await pressButton(page, 'More options');
  await page.getByRole('button', { name: 'Block Marina Costa' }).click();
  await pressButton(page, 'Block');
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await expect(getCard(page, 'post', post.text)).toHaveCount(0);
  await sendMessage(marinaPage, 'Message', 'Are you there?');
  await expect(getText(marinaPage, 'Not sent. Tap for options.')).toBeVisible();

  await openMessages(page);
  await pressButton(page, 'Blocked members');
  await pressButton(page, 'Unblock');
  await expect(getText(page, 'Nobody is blocked')).toBeVisible();
  await getCard(marinaPage, 'message', 'Are you there?').click();
  await marinaPage.getByRole('button', { name: 'Try again' }).click();
  await expect(getCard(page, 'notification-banner', 'Are you there?')).toBeVisible();
});

test('the third report hides a post, and its author is told', async ({
  page,
  openSecondDevice,
}) => {
  const [ana, marina] = await createPair();
  const post = await createPost(marina, buildUniqueText('Buy my course'));
  for (const reporter of await createPair()) await reportPost(reporter, post);
  const marinaPage = await openSecondDevice();
  await openCommunity(marinaPage, marina);
  await openCommunity(page, ana);

  await pressInCard(getCard(page, 'post', post.text), 'More options');
  await pressButton(page, 'Report post');
  await page.getByRole('radio', { name: 'Spam or selling' }).click();
  await pressButton(page, 'Send report');

  await getCard(marinaPage, 'notification-banner', 'Your post was reported').click();
  await expect(getCard(marinaPage, 'post', post.text)).toContainText('Hidden pending review');
  await expect(getCard(page, 'post', post.text)).toHaveCount(0);
});

test('a record from another device arrives by the socket, and can be shared', async ({ page }) => {
  const ana = await createMember();
  const child = await createChild(ana);
  const title = buildUniqueText('Volcano');
  await openApp(page, ana);
  await expect(page.getByRole('button', { name: 'New record' }).first()).toBeVisible();

  await createRecord(ana, child, { title, body: 'Bento built it.' });
  await getRecordCard(page, title).click();
  await pressButton(page, 'Share with the community');
  await expect(getField(page, 'Your post')).toHaveValue(`${title}\n\nBento built it.`);
  await getField(page, 'Your post').fill(`${title}: my son built it.`);
  await pressButton(page, 'Post');

  await expect(getText(page, 'Shared with the community')).toBeVisible();
  const { items } = await ana.request('GET', `/posts?authorId=${ana.id}`);
  expect(items.map(({ text }) => text)).toEqual([`${title}: my son built it.`]);
});

test('an expired plan closes the socket and leads to Plan inactive', async ({ page }) => {
  const ana = await createMember();
  const openedSocket = page.waitForEvent('websocket');
  await openCommunity(page, ana);
  await openedSocket;

  await setPlan(ana, 'expired');

  await expect(page.getByRole('button', { name: 'Refresh' })).toBeVisible();
});

async function askUncoveredQuestion(page, text) {
  await openApp(page, await createMember());
  await pressButton(page, 'Open assistant');
  await openTab(page, 'Question');
  await sendMessage(page, 'Ask about teaching…', text);
}

test('an assistant answer with no citation offers to ask a group', async ({ page }) => {
  const text = buildUniqueText('Which violin should we buy?');
  await askUncoveredQuestion(page, text);

  await pressButton(page, 'Ask a group');
  await page.getByRole('radio', { name: 'Projects' }).click();
  await pressButton(page, 'Ask');

  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
  await expect(getCard(page, 'post', text)).toBeVisible();
});

test('an assistant reply can be reported', async ({ page }) => {
  await askUncoveredQuestion(page, 'Which violin should we buy?');

  await pressButton(page, 'Report this reply');
  await page.getByRole('radio', { name: 'Wrong or misleading' }).click();
  await pressButton(page, 'Send report');

  await expect(getText(page, 'Thank you. The team will review it.')).toBeVisible();
});

test('a comment on a long thread scrolls into view', async ({ page }) => {
  const [ana, marina] = await createPair();
  const post = await createPost(marina, buildUniqueText('Favourite read-alouds'));
  for (let index = 0; index < 15; index++) await createComment(marina, post, `Book ${index}`);
  await openCommunity(page, ana);
  await pressInCard(getCard(page, 'post', post.text), 'Comments, 15');

  await sendMessage(page, 'Write a comment…', 'Heidi');

  await expect(getCard(page, 'comment', 'Heidi')).toBeInViewport();
});

test('a message sent while reading older ones scrolls into view', async ({
  page,
  openSecondDevice,
}) => {
  await startChat(page, await openSecondDevice());
  await sendMessage(page, 'Message', 'A long story.\n'.repeat(60));
  await getCard(page, 'message', 'Good morning!').scrollIntoViewIfNeeded();

  await sendMessage(page, 'Message', 'The end');

  await expect(getCard(page, 'message', 'The end')).toBeInViewport();
});
