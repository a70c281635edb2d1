import { screen } from '@testing-library/react-native';
import { FIXED_USERS } from '../../../dev/fakes/memory/users';
import { ANA, buildPage, MARINA } from '../../../dev/testing/community';
import { runAndSettle } from '../../../dev/testing/communityScreen';
import { createTestApp, pressControl, renderApp } from '../../../dev/testing/renderApp';

const MEETING = {
  id: 'meeting',
  startsAt: '2027-03-13T12:30:00Z',
  details: { title: 'Poetry picnic', address: 'Rua das Flores, 12', notes: '' },
};
const VILLA = {
  id: 'villa',
  name: 'Villa Ipê',
  description: 'Saturday mornings.',
  status: 'active',
  relation: 'coordinator',
  region: 'Londrina, PR',
  geo: FIXED_USERS.active.geo,
  areaRadiusKm: 3,
  distanceKm: 3,
  coordinator: ANA,
  members: [ANA],
  memberCount: 1,
  meetings: [MEETING],
  nextMeetingAt: MEETING.startsAt,
};
const REQUEST = { id: 'request', member: MARINA, introduction: 'Two girls.' };

async function openPanel() {
  const app = await createTestApp();
  app.api.on('GET /villas', () => buildPage([VILLA]));
  app.api.on('GET /villas/villa', () => VILLA);
  app.api.on('GET /villas/villa/join-requests', () => buildPage([REQUEST]));
  renderApp(app);
  await pressControl('More', 'tab');
  await pressControl(/Villas/);
  await pressControl(/You coordinate/);
  await pressControl('Coordinator panel');
  await screen.findByText('Two girls.');
  return { api: app.api, ...app.services };
}

test('the Requests tab counts the waiting requests', async () => {
  await openPanel();

  expect(screen.getByRole('tab', { name: 'Requests, 1' })).toBeVisible();
});

test('a request is not declined before the coordinator confirms', async () => {
  const { api } = await openPanel();

  await pressControl('Decline');
  await pressControl('Cancel');

  expect(api.findRequests('POST /villas/villa/join-requests/request/decline')).toEqual([]);
});

test('a new meeting starts with the address of the last one', async () => {
  await openPanel();
  await pressControl('Meetings', 'tab');

  await pressControl('Add a meeting');

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('Rua das Flores, 12');
});

test('offline, the villa cannot be closed', async () => {
  const { connectivity } = await openPanel();
  await runAndSettle(() => connectivity.setOnline(false));

  await pressControl('Villa settings');

  expect(screen.getByRole('button', { name: 'Close villa' })).toBeDisabled();
});
