import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createMemoryServices } from '../fakes/memory';
import { FakeApi } from '../fakes/memory/api';
import { buildTokens, FIXED_USERS } from '../fakes/memory/users';

// Fake timers discard each test's pending timers, such as RTK Query's cache expiry.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-10T15:00:00Z') }));
afterEach(async () => {
  await cleanupAsync();
  jest.clearAllTimers();
});

/** A fake API and a phone that is signed in to it. The clock is at noon on 2027-03-10. */
export async function createTestApp(account = FIXED_USERS.active) {
  const api = new FakeApi(account);
  const services = createMemoryServices(api);
  await services.tokenStorage.save(buildTokens(account));
  return { api, services };
}

/** Renders the whole app, with its real store, navigator and translations. */
export function renderApp({ services }) {
  return render(<App services={services} />);
}

/** Does not wait for the handler, which may be waiting for a dialog. */
export function pressElement(element) {
  return act(async () => void fireEvent.press(element));
}

export async function pressControl(name, role = 'button') {
  await pressElement(await screen.findByRole(role, { name }));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
