import { screen } from '@testing-library/react-native';
import { openPlan } from '../../../dev/testing/planScreen';
import { pressControl, typeText } from '../../../dev/testing/renderApp';

test('Fix opens the editor of a lesson whose title the server refused', async () => {
  const app = await openPlan({ Fox: null });
  app.api.syncServer.findRejectionCode = () => 'validation_failed';
  await pressControl('Units and lessons');
  await pressControl(/Portuguese · Bento/);
  await pressControl('Options for Fox');
  await pressControl('Rename lesson');
  await typeText('Lesson title', 'The fox');
  await pressControl('Save');

  await pressControl('Review');
  await pressControl('Fix');

  expect(await screen.findByLabelText('Lesson title')).toHaveDisplayValue('The fox');
});
