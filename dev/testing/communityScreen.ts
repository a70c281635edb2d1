import { act, screen } from '@testing-library/react-native';
import { buildMessage, buildPage, buildPost, CONVERSATION_ID, MARINA, POST_ID } from './community';
import { createTestApp, pressControl, renderApp, typeText } from './renderApp';

export const MESSAGES_ROUTE = `GET /conversations/${CONVERSATION_ID}/messages`;

export async function openCommunity(post = buildPost()) {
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

export async function openConversation() {
  const app = await openCommunity();
  await pressControl('Messages', 'tab');
  await pressControl(/Marina Costa/);
  await screen.findByText('first');
  return app;
}

export async function sendText(label, text) {
  await typeText(label, text);
  await pressControl('Send');
}

export function runAndSettle(action) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(50);
  });
}
