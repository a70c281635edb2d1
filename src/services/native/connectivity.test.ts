import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

test("reachability is probed at the app's own server", () => {
  createConnectivity('https://api.example.com');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://api.example.com/health/live',
  );
});

test('the state is read again on returning to the foreground', () => {
  createConnectivity('https://api.example.com');
  const [, listener] = AppState.addEventListener.mock.lastCall;

  listener('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('%j is reported as online: %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((callback) => callback(state));

  createConnectivity('https://api.example.com').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
