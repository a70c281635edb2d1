import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestApp, pressControl, renderApp, typeText } from '../../../dev/testing/renderApp';

async function openSignIn() {
  const app = await createTestApp();
  await app.services.tokenStorage.clear();
  renderApp(app);
  await typeText('Email', 'ana@example.com');
  return app;
}

test('Return in the password field signs in', async () => {
  await openSignIn();
  await typeText('Password', 'correct horse');

  await act(async () => void fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

  expect(await screen.findByText('Your year starts here')).toBeOnTheScreen();
});

test("VoiceOver speaks a field's error", async () => {
  await openSignIn();
  await typeText('Email', 'ana');

  await pressControl('Sign in');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Enter an email such as name@example.com.',
    { queue: true },
  );
});

test('the email field opens the email keypad', async () => {
  await openSignIn();

  expect(screen.getByLabelText('Email')).toHaveProp('inputMode', 'email');
});

test('Sign in is disabled while offline', async () => {
  const { services } = await openSignIn();

  await act(async () => services.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test.each(['Create an account', 'Forgot your password?'])(
  '“%s” keeps the typed email',
  async (linkLabel) => {
    await openSignIn();

    await pressControl(linkLabel);

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('ana@example.com');
  },
);

test("a field's error is a live region that TalkBack can reach", async () => {
  await openSignIn();

  await pressControl('Sign in');

  expect(await screen.findByRole('alert')).toHaveProp('aria-live', 'polite');
});
