import { screen } from '@testing-library/react-native';
import { runAndSettle } from '../../../dev/testing/communityScreen';
import {
  advanceTime,
  createTestApp,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

async function openVillas(locationOverrides) {
  const app = await createTestApp();
  Object.assign(app.services.location, locationOverrides);
  app.api.on('GET /villas', () => ({ items: [], nextCursor: null }));
  app.api.on('GET /me/villas', () => ({ items: [], application: null }));
  renderApp(app);
  await pressControl('More', 'tab');
  await pressControl(/Villas/);
  return app;
}

test('the system asks for location only after the explanation', async () => {
  const { services } = await openVillas({});
  await screen.findByText(/Your location is rounded/);
  expect(services.location.permission).toBe('undetermined');

  await pressControl('Allow');

  expect(await screen.findByText('Near your location')).toBeOnTheScreen();
});

test('a position that times out falls back to the region, and says so', async () => {
  await openVillas({ permission: 'granted', getPosition: () => new Promise(() => {}) });

  await advanceTime(8000);

  expect(await screen.findByText(/We could not find your location/)).toBeOnTheScreen();
  expect(screen.getByText('Centre of Londrina, PR')).toBeOnTheScreen();
});

test('location that is switched off falls back to the region', async () => {
  jest.spyOn(console, 'warn').mockImplementation();

  await openVillas({ permission: 'granted', getPosition: () => Promise.reject(new Error('Off')) });

  expect(await screen.findByText('Centre of Londrina, PR')).toBeOnTheScreen();
});

test('an application that is approved while it is open does not turn into an empty form', async () => {
  const { api, services } = await openVillas({});
  const application = { id: 'application', proposedName: 'Villa Ipê', region: 'Londrina, PR' };
  const serveStatus = (status) =>
    api.on('GET /me/villas', () => ({ items: [], application: { ...application, status } }));
  serveStatus('pending');
  await runAndSettle(() => services.socket.setReachable(true));
  await pressControl(/Application pending/);
  await screen.findByText(/The team is reading your application/);

  serveStatus('approved');
  await runAndSettle(() => services.socket.setReachable(true));

  expect(screen.getByText('Application approved')).toBeOnTheScreen();
});
