import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { FIXED_USERS } from '../../../dev/fakes/memory/users';
import { buildPage, MARINA } from '../../../dev/testing/community';
import { runAndSettle } from '../../../dev/testing/communityScreen';
import { createTestApp, pressControl, renderApp } from '../../../dev/testing/renderApp';

const COUNTS_ROUTE = 'GET /staff/queue-counts';
const MEMBER = {
  ...FIXED_USERS.active,
  ...MARINA,
  email: 'marina@example.com',
  isSuspended: false,
};

async function openConsole() {
  const app = await createTestApp({ ...FIXED_USERS.active, role: 'staff' });
  app.api.on(COUNTS_ROUTE, () => ({ tickets: 0 }));
  app.api.on('GET /staff/tickets', () => buildPage([]));
  app.api.on('GET /staff/members', () => buildPage([MEMBER]));
  app.api.on(`GET /staff/members/${MEMBER.id}`, () => MEMBER);
  renderApp(app);
  await pressControl('More', 'tab');
  await pressControl(/Staff console/);
  await screen.findByText('Nothing is waiting');
  return app;
}

test('pulling a queue to refresh it also refreshes the counts', async () => {
  const { api } = await openConsole();
  api.on(COUNTS_ROUTE, () => ({ tickets: 2 }));

  await runAndSettle(() => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh'));

  expect(screen.getByRole('radio', { name: 'Tickets, 2' })).toBeVisible();
});

test('a topic with no ticket offers to clear the filter', async () => {
  await openConsole();
  await pressControl('All topics');
  await pressControl('Materials', 'radio');

  await pressControl('Clear filters');

  expect(await screen.findByText('Nothing is waiting')).toBeVisible();
});

test('a member who was deleted since the last visit is no longer available', async () => {
  const { api } = await openConsole();
  await pressControl('Members', 'radio');
  await pressControl(/Marina Costa/);
  await screen.findByText('Library access');
  await pressControl('Back');
  api.failRoute(`GET /staff/members/${MEMBER.id}`, 404, 'not_found');

  await pressControl(/Marina Costa/);

  expect(await screen.findByText('This is no longer available')).toBeVisible();
});
