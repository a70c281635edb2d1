import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMessage, buildPage, CONVERSATION_ID, MARINA } from '../../../dev/testing/community';
import {
  MESSAGES_ROUTE,
  openCommunity,
  openConversation,
  runAndSettle,
  sendText,
} from '../../../dev/testing/communityScreen';
import { pressControl } from '../../../dev/testing/renderApp';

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

test('the conversation list previews a message that waits for a connection', async () => {
  const { connectivity } = await openConversation();
  await runAndSettle(() => connectivity.setOnline(false));
  await sendText('Message', 'See you there');

  await pressControl('Back');

  expect(await screen.findByText('You: See you there')).toBeVisible();
});

test('Undo restores a deleted unsent message', async () => {
  const { connectivity } = await openConversation();
  await runAndSettle(() => connectivity.setOnline(false));
  await sendText('Message', 'See you there');
  await pressControl(/Waiting for a connection/);
  await pressControl('Delete message');

  await pressControl('Undo');

  expect(await screen.findByText('See you there')).toBeVisible();
});

test('a screen reader hears which messages are the member’s own', async () => {
  await openConversation();

  await sendText('Message', 'See you there');

  expect(await screen.findByLabelText('You: See you there')).toBeVisible();
});

test('offline, the other member cannot be blocked', async () => {
  const { connectivity } = await openConversation();
  await runAndSettle(() => connectivity.setOnline(false));

  await pressControl('More options');

  expect(screen.getByRole('button', { name: /Block Marina Costa/ })).toBeDisabled();
});

test('Message on the profile returns to the open conversation instead of stacking another', async () => {
  const { api } = await openConversation();
  api.on(`GET /members/${MARINA.id}`, () => MARINA);
  api.on('POST /conversations', () => ({ id: CONVERSATION_ID }));
  await pressControl(/Marina Costa/);

  await pressControl('Message');
  await screen.findByText('first');
  await pressControl('Back');

  expect(await screen.findByRole('tab', { name: 'Messages' })).toBeVisible();
});
