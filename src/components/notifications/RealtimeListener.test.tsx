import { screen } from '@testing-library/react-native';
import { FAKE_PUSH_TOKEN } from '../../../dev/fakes/push';
import { ANA, buildNotification, buildPage, buildPost } from '../../../dev/testing/community';
import { openCommunity, runAndSettle } from '../../../dev/testing/communityScreen';
import { advanceTime, pressControl } from '../../../dev/testing/renderApp';

test('the push token is stored on the account', async () => {
  const { api } = await openCommunity();

  expect(api.account.pushToken).toBe(FAKE_PUSH_TOKEN);
});

test('the banner of a pushed notification opens its target', async () => {
  const { push } = await openCommunity();

  await runAndSettle(() => push.emit(buildNotification()));
  await pressControl(/Marina Costa commented on your post/);

  expect(await screen.findByLabelText('Write a comment…')).toBeVisible();
});

test.each([
  ['the notification list', /^Notifications/],
  ['its target', 'Comments, 0'],
])('a banner is dismissed on opening %s', async (_destination, controlName) => {
  const { api, push } = await openCommunity();
  api.on('GET /notifications', () => buildPage([]));
  await runAndSettle(() => push.emit(buildNotification()));

  await pressControl(controlName);

  expect(screen.queryByTestId('notification-banner')).toBeNull();
});

test('unread:update changes the badges', async () => {
  const { socket } = await openCommunity();

  await runAndSettle(() => socket.emit('unread:update', { messageCount: 2, notificationCount: 3 }));

  expect(screen.getByRole('tab', { name: 'Messages, 2' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Notifications, 3 unread' })).toBeVisible();
});

test('a socket that the server closed connects again', async () => {
  const { socket } = await openCommunity();

  await runAndSettle(() => socket.closeConnection());
  await advanceTime(1000);

  expect(socket.isConnected).toBe(true);
});

test('no banner covers the open notification list', async () => {
  const { api, push } = await openCommunity();
  api.on('GET /notifications', () => buildPage([]));
  await pressControl(/^Notifications/);

  await runAndSettle(() => push.emit(buildNotification()));

  expect(screen.queryByTestId('notification-banner')).toBeNull();
});

test('a comment that arrives on the open post is marked read', async () => {
  const { api, push } = await openCommunity();
  await pressControl('Comments, 0');

  await runAndSettle(() => push.emit(buildNotification()));

  expect(api.findRequests('PUT /notifications/notification/read')).toHaveLength(1);
});

test('a post that staff removed leaves its author’s feed', async () => {
  const { api, push } = await openCommunity(buildPost({ author: ANA }));
  api.on('GET /posts', () => buildPage([]));
  const data = { event: 'content_removed' };

  await runAndSettle(() =>
    push.emit(buildNotification({ type: 'support', targetPath: '/notifications', data })),
  );

  expect(screen.getByText('No posts yet')).toBeVisible();
});
