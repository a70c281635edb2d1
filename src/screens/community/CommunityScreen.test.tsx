import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeApiError } from '../../../dev/fakes/memory/api';
import { FAKE_PUSH_TOKEN } from '../../../dev/fakes/push';
import {
  ANA,
  buildMessage,
  buildNotification,
  buildPage,
  buildPost,
  CONVERSATION_ID,
  MARINA,
  POST_ID,
} from '../../../dev/testing/community';
import {
  advanceTime,
  createTestApp,
  pressControl,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';

const MESSAGES_ROUTE = `GET /conversations/${CONVERSATION_ID}/messages`;

async function openCommunity(post = buildPost()) {
  const app = await createTestApp();
  const { api, services } = app;
  const conversation = { id: CONVERSATION_ID, member: MARINA, lastMessage: null, unreadCount: 0 };
  api.on('GET /posts', () => buildPage([post]));
  api.on(`GET /posts/${POST_ID}`, () => post);
  api.on(`GET /posts/${POST_ID}/comments`, () => buildPage([]));
  api.on('GET /me/unread-counts', () => ({ messageCount: 0, notificationCount: 0 }));
  api.on('GET /conversations', () => buildPage([conversation]));
  api.on(`GET /conversations/${CONVERSATION_ID}`, () => conversation);
  api.on(MESSAGES_ROUTE, ({ params: { since = '' } }) =>
    buildPage(services.socket.messages.filter(({ sentAt }) => sentAt >= since).reverse()),
  );
  services.socket.messages.push(buildMessage('first'));
  renderApp(app);
  await pressControl('Community', 'tab');
  await screen.findByText(post.text);
  return { api, ...services };
}

async function openConversation() {
  const app = await openCommunity();
  await pressControl('Messages', 'tab');
  await pressControl(/Marina Costa/);
  await screen.findByText('first');
  return app;
}

async function sendText(label, text) {
  await typeText(label, text);
  await pressControl('Send');
}

function runAndSettle(action) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(50);
  });
}

describe('feed', () => {
  test('a like shows at once and rolls back when the request fails', async () => {
    const { api } = await openCommunity();
    let failRequest;
    api.on(`PUT /posts/${POST_ID}/like`, () => new Promise((_, reject) => (failRequest = reject)));

    await pressControl('Like, 2');
    expect(await screen.findByRole('button', { name: 'Unlike, 3' })).toBeVisible();
    await runAndSettle(() => failRequest(new FakeApiError(0, 'network')));

    expect(screen.getByRole('button', { name: 'Like, 2' })).toBeVisible();
  });

  test('like and unlike before a failure end as the server has them', async () => {
    const { api } = await openCommunity();
    let failRequest;
    api.on(`PUT /posts/${POST_ID}/like`, () => new Promise((_, reject) => (failRequest = reject)));
    api.failRoute(`DELETE /posts/${POST_ID}/like`, 0, 'network');

    await pressControl('Like, 2');
    await pressControl('Unlike, 3');
    await runAndSettle(() => failRequest(new FakeApiError(0, 'network')));

    expect(screen.getByRole('button', { name: 'Like, 2' })).toBeVisible();
  });

  test('a post whose response was lost is retried with the same id', async () => {
    const { api } = await openCommunity();
    api.failRoute('POST /posts', 0, 'network');
    await pressControl(/How did today go/);
    await typeText('Your post', 'We read all morning.');

    await pressControl('Post');
    await screen.findByText(/We can’t reach Candeia/);
    await pressControl('Post');

    await waitFor(() => expect(api.findRequests('POST /posts')).toHaveLength(2));
    const [first, second] = api.findRequests('POST /posts');
    expect(second.body).toEqual(first.body);
  });

  test('a post over 2,000 characters is not sent', async () => {
    const { api } = await openCommunity();
    await pressControl(/How did today go/);
    await typeText('Your post', 'a'.repeat(2001));

    await pressControl('Post');

    expect(await screen.findByText('This is too long. Please shorten it.')).toBeVisible();
    expect(api.findRequests('POST /posts')).toEqual([]);
  });

  test('offline, the post and a typed comment stay under the banner', async () => {
    const { connectivity } = await openCommunity();
    await pressControl('Comments, 0');
    await typeText('Write a comment…', 'Lovely');

    await runAndSettle(() => connectivity.setOnline(false));

    expect(screen.getByText(/Showing what was last loaded/)).toBeVisible();
    expect(screen.getByText('Fractions clicked.')).toBeVisible();
    expect(screen.getByDisplayValue('Lovely')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('an own post leaves the feed when it is deleted', async () => {
    const { api } = await openCommunity(buildPost({ author: ANA }));
    api.on(`DELETE /posts/${POST_ID}`, () => {
      api.on('GET /posts', () => buildPage([]));
      return null;
    });

    await pressControl('More options');
    await pressControl('Delete post');
    await pressControl('Delete');

    expect(await screen.findByText('No posts yet')).toBeVisible();
  });

  test('a listed post that was removed opens as no longer available', async () => {
    const { api } = await openCommunity();
    api.failRoute(`GET /posts/${POST_ID}`, 404, 'not_found');

    await pressControl('Comments, 0');

    expect(await screen.findByText('This is no longer available')).toBeVisible();
  });
});

describe('conversation', () => {
  test('a missed message with an equal sentAt is fetched after a reconnection', async () => {
    const { api, socket } = await openConversation();

    await runAndSettle(() => {
      socket.setReachable(false);
      socket.addMessage(buildMessage('missed'));
      socket.setReachable(true);
    });

    expect(api.findRequests(MESSAGES_ROUTE).at(-1).params.since).toBe('2027-03-10T14:00:00Z');
    expect(screen.getAllByText(/^(first|missed)$/)).toHaveLength(2);
  });

  test('a message whose acknowledgement was lost is resent and shown once', async () => {
    const { socket } = await openConversation();
    socket.dropsAcknowledgements = true;
    await sendText('Message', 'See you there');
    await screen.findByText('Not sent. Tap for options.');

    socket.dropsAcknowledgements = false;
    await runAndSettle(() => socket.setReachable(true));

    expect(socket.messages.map(({ text }) => text)).toEqual(['first', 'See you there']);
    expect(screen.getAllByText('See you there')).toHaveLength(1);
    expect(screen.queryByText('Not sent. Tap for options.')).toBeNull();
  });

  test('a refused message waits for Try again', async () => {
    const { socket } = await openConversation();
    socket.refusalCode = 'rate_limited';
    await sendText('Message', 'Again');
    socket.refusalCode = null;
    await runAndSettle(() => socket.setReachable(true));
    expect(socket.messages).toHaveLength(1);

    await pressControl(/Not sent/);
    await pressControl(/Try again/);

    await waitFor(() => expect(socket.messages).toHaveLength(2));
  });

  test('older messages load at the end of the list', async () => {
    const { api } = await openCommunity();
    api.on(MESSAGES_ROUTE, ({ params }) =>
      params.cursor
        ? buildPage([buildMessage('older', '2027-03-09T14:00:00Z')])
        : buildPage([buildMessage('newer')], 'cursor'),
    );
    await pressControl('Messages', 'tab');
    await pressControl(/Marina Costa/);

    const newer = await screen.findByText('newer');
    await runAndSettle(() => fireEvent(newer, 'endReached'));

    expect(screen.getByText('older')).toBeVisible();
  });

  test('a message that arrives on screen is marked read', async () => {
    const { api, socket } = await openConversation();

    await runAndSettle(() => socket.addMessage(buildMessage('next', '2027-03-10T15:00:00Z')));

    const request = api.findRequests(`PUT /conversations/${CONVERSATION_ID}/read`).at(-1);
    expect(request.body).toEqual({ sentAt: '2027-03-10T15:00:00Z' });
  });
});

describe('realtime', () => {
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

    await runAndSettle(() =>
      socket.emit('unread:update', { messageCount: 2, notificationCount: 3 }),
    );

    expect(screen.getByRole('tab', { name: 'Messages, 2' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Notifications, 3 unread' })).toBeVisible();
  });

  test('a socket that the server closed connects again', async () => {
    const { socket } = await openCommunity();

    await runAndSettle(() => socket.closeConnection());
    await advanceTime(1000);

    expect(socket.isConnected).toBe(true);
  });
});
