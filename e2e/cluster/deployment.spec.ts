import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createMember, setPlan } from '../support/api';
import { FIRST_URL, PUBLIC_URL, SECOND_URL } from './support/cluster';
import { sendRequest, test } from './support/fixtures';

test('a message reaches a socket on the other server', async ({ chat, connectSocket }) => {
  const { events } = await connectSocket(chat.recipient, SECOND_URL);
  const { socket } = await connectSocket(chat.sender, FIRST_URL);

  await socket.emitWithAck('message:send', chat.buildMessage('Hello'));

  await expect.poll(() => events).toContain('message:new');
});

test('a notification reaches a socket on the other server', async ({ connectSocket }) => {
  const [author, reader] = [await createMember(), await createMember()];
  const post = await author.request('POST', '/posts', { id: randomUUID(), text: 'It sprouted.' });
  const { events } = await connectSocket(author, SECOND_URL);

  await reader.request('PUT', `/posts/${post.id}/like`);

  await expect.poll(() => events).toContain('notification:new');
});

test('an expired plan closes a socket on the other server', async ({ connectSocket }) => {
  const member = await createMember();
  const { socket } = await connectSocket(member, SECOND_URL);

  await setPlan(member, 'expired');

  await expect.poll(() => socket.connected).toBe(false);
});

test('the assistant admits 50 of 60 concurrent requests across both servers', async () => {
  const member = await createMember();
  const body = { mode: 'question', text: 'How do seeds grow?' };
  const statuses = [];

  await Promise.all(
    [FIRST_URL, SECOND_URL, FIRST_URL, SECOND_URL].map(async (url) => {
      for (let index = 0; index < 15; index++) {
        statuses.push((await sendRequest(member, 'POST', `${url}/assistant`, body)).status);
      }
    }),
  );

  expect(statuses.sort()).toEqual([...Array(50).fill(200), ...Array(10).fill(429)]);
});

test('a reset mail arrives through the worker', async ({ cluster }) => {
  const { email } = await createMember();

  await sendRequest(null, 'POST', `${SECOND_URL}/auth/reset`, { email });

  await expect
    .poll(() => cluster.listMail(email))
    .toEqual([expect.stringContaining(`${PUBLIC_URL}/auth/new-password?token=`)]);
});

test('a refusal carries HSTS too', async () => {
  const response = await sendRequest(null, 'GET', `${FIRST_URL}/me`);

  expect(response.headers.get('Strict-Transport-Security')).toBe('max-age=31536000');
});

test('the log of a request has its id and route, and no token or coordinate', async ({
  cluster,
}) => {
  const member = await createMember();

  const response = await sendRequest(member, 'GET', `${FIRST_URL}/villas?lat=-23.31&lng=-51.16`);

  const requestId = response.headers.get('X-Request-Id');
  await expect.poll(() => cluster.firstServer.output).toContain(requestId);
  const { output } = cluster.firstServer;
  const line = output.split('\n').find((entry) => entry.includes(requestId));
  expect(JSON.parse(line)).toMatchObject({ route: '/villas', status: 200, user_id: member.id });
  expect(output).not.toContain('-23.31');
  expect(output).not.toContain(member.tokens.accessToken);
});
