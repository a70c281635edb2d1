import { screen } from '@testing-library/react-native';
import { ANA, buildPage } from '../../../dev/testing/community';
import { runAndSettle } from '../../../dev/testing/communityScreen';
import { createTestApp, pressControl, renderApp, typeText } from '../../../dev/testing/renderApp';

const QUESTION = {
  id: 'question',
  from: 'user',
  text: 'Is it in print?',
  at: '2027-03-10T14:00:00Z',
};
const TICKET = {
  id: 'ticket',
  member: ANA,
  topic: 'materials',
  status: 'open',
  excerpt: QUESTION.text,
  createdAt: QUESTION.at,
  messages: [QUESTION],
};

async function openTicket() {
  const app = await createTestApp();
  app.api.on('GET /tickets', () => buildPage([TICKET]));
  app.api.on('GET /tickets/ticket', () => TICKET);
  renderApp(app);
  await pressControl('More', 'tab');
  await pressControl('Support');
  await pressControl(/Is it in print/);
  await screen.findByLabelText('Write a reply…');
  return { api: app.api, ...app.services };
}

test('a reply that arrived while the socket was closed is shown on reconnection', async () => {
  const { api, socket } = await openTicket();
  const reply = { ...QUESTION, id: 'reply', from: 'staff', text: 'From March.' };
  api.on('GET /tickets/ticket', () => ({ ...TICKET, messages: [QUESTION, reply] }));

  await runAndSettle(() => socket.setReachable(true));

  expect(screen.getByText('From March.')).toBeVisible();
});

test('a reply to a ticket that was closed meanwhile moves to a new ticket', async () => {
  const { api } = await openTicket();
  await typeText('Write a reply…', 'And the workbook?');
  api.failRoute('POST /tickets/ticket/messages', 409, 'ticket_closed');
  api.on('GET /tickets/ticket', () => ({ ...TICKET, status: 'closed' }));
  await pressControl('Send');

  await pressControl('Send your reply as a new ticket');

  expect(await screen.findByLabelText('How can we help?')).toHaveDisplayValue('And the workbook?');
});
