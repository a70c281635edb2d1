import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

test('a screen that throws is replaced by a message, and Try again renders it again', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function Screen() {
    if (isBroken) throw new Error('Cannot render');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Screen />
    </ErrorBoundary>,
  );
  expect(screen.getByText(/Everything you saved is safe/)).toBeOnTheScreen();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
