import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { FIXED_USERS } from '../../dev/fakes/memory/users';
import { openPlan } from '../../dev/testing/planScreen';
import { createTestApp, pressControl, renderApp, typeText } from '../../dev/testing/renderApp';

const backListeners = new Set();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

/** Calls the newest listener first, until one handles the press, as Android does. */
function pressHardwareBack() {
  return act(async () => void [...backListeners].reverse().some((listener) => listener()));
}

async function pressControls(names) {
  for (const name of names) await pressControl(name);
}

const OPEN_UNIT = ['Units and lessons', /Portuguese · Bento/];

test.each([
  ['a record', [/^Fox,/], 'Title'],
  ['a unit', ['Units and lessons', 'New unit'], 'Unit title'],
  ['new lessons', [...OPEN_UNIT, 'Add lessons'], 'Lessons'],
  ['a lesson', [...OPEN_UNIT, 'Options for Fox', 'Rename lesson'], 'Lesson title'],
])('Back asks before discarding the text of %s', async (_name, controlNames, fieldLabel) => {
  await openPlan({ Fox: '2027-03-10' });
  await pressControls(controlNames);
  await typeText(fieldLabel, 'Sour grapes');

  await pressHardwareBack();
  await pressControl('Keep editing');

  expect(await screen.findByLabelText(fieldLabel)).toHaveDisplayValue('Sour grapes');
});

test('Back asks before discarding the name of a child', async () => {
  renderApp(await createTestApp());
  await pressControl('More', 'tab');
  await pressControl(/Add a child/);
  await typeText('Name', 'Clara');

  await pressHardwareBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Back leaves an editor that was not changed without a question', async () => {
  await openPlan({ Fox: '2027-03-10' });
  await pressControl(/^Fox,/);

  await pressHardwareBack();

  expect(await screen.findByText('1 step left today')).toBeOnTheScreen();
});

test('Back returns from the second step of onboarding to the first', async () => {
  renderApp(await createTestApp({ ...FIXED_USERS.active, hasCompletedOnboarding: false }));
  await typeText('Your name', 'Júlia Ramos');
  await pressControl('Continue');
  await screen.findByText('Who are you teaching?');

  await pressHardwareBack();

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Júlia Ramos');
});
