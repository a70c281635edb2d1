import { io } from 'socket.io-client';
import { buildMessage, buildNotification } from '../../../dev/testing/community';
import { createRealtimeServices } from './realtime';

// A real socket that never opens its transport, so that a test can hand it packets.
jest.mock('socket.io-client', () => {
  const actual = jest.requireActual('socket.io-client');
  return { io: jest.fn((url, options) => actual.io(url, { ...options, autoConnect: false })) };
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function connectServices(getAccessToken = () => 'token') {
  const services = createRealtimeServices('http://localhost/api/');
  services.socket.connect(getAccessToken);
  return { ...services, client: jest.mocked(io).mock.results.at(-1).value };
}

test('the socket uses WebSocket alone, under the API’s path', () => {
  const { client } = connectServices();

  expect(client.io.opts).toMatchObject({ path: '/api/socket.io', transports: ['websocket'] });
});

test('each handshake carries the current access token', () => {
  let token = 'expired';
  const { client } = connectServices(() => token);
  const provideAuth = jest.fn();

  token = 'renewed';
  client.auth(provideAuth);

  expect(provideAuth).toHaveBeenCalledWith({ token: 'renewed' });
});

test('push registers no token', async () => {
  expect(await connectServices().push.register()).toBeNull();
});

test('push delivers the socket’s notification:new', () => {
  const { push, client } = connectServices();
  const callback = jest.fn();
  push.onReceive(callback);

  client.emitEvent(['notification:new', buildNotification()]);

  expect(callback).toHaveBeenCalledWith(buildNotification());
});

test('a message with no acknowledgement in 10 seconds fails as a network error', async () => {
  const outcome = connectServices()
    .socket.sendMessage(buildMessage('hello'))
    .catch((error) => error.code);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toBe('network');
});
