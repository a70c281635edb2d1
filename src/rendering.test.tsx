import { screen } from '@testing-library/react-native';
import { buildPage, buildPost, POST_ID } from '../dev/testing/community';
import { buildChildFields, buildRecordFields } from '../dev/testing/fields';
import { openPlan } from '../dev/testing/planScreen';
import {
  advanceTime,
  createTestApp,
  pressControl,
  pressElement,
  renderApp,
  typeText,
} from '../dev/testing/renderApp';

const mockRenderedTexts = [];

// A row that renders again renders its text again.
jest.mock('./components/ui/Text', () => {
  const actual = jest.requireActual('./components/ui/Text');
  function Text(props) {
    mockRenderedTexts.push([props.children].flat().join(''));
    return actual.Text(props);
  }
  return { ...actual, Text };
});

async function recordRenderedTexts(action) {
  await advanceTime(1000);
  mockRenderedTexts.length = 0;
  await action();
  await advanceTime(1000);
  return [...mockRenderedTexts];
}

test('typing in the editor renders no row of the record list', async () => {
  const app = await createTestApp();
  const childId = app.api.syncServer.addEntity('children', buildChildFields());
  app.api.syncServer.addEntity('records', buildRecordFields(childId, { title: 'Other row' }));
  renderApp(app);
  await screen.findByText('Other row');
  await pressControl('New record');

  const texts = await recordRenderedTexts(() => typeText('Title', 'Typed'));

  expect(texts).toContain('Title');
  expect(texts).not.toContain('Other row');
});

test('liking a post renders no other post', async () => {
  const app = await createTestApp();
  const posts = [buildPost({ text: 'Liked row' }), buildPost({ id: 'other', text: 'Other row' })];
  app.api.on('GET /posts', () => buildPage(posts));
  app.api.on(`PUT /posts/${POST_ID}/like`, () => null);
  renderApp(app);
  await pressControl('Community', 'tab');
  const [likeButton] = await screen.findAllByRole('button', { name: /^Like,/ });

  const texts = await recordRenderedTexts(() => pressElement(likeButton));

  expect(texts).toContain('Liked row');
  expect(texts).not.toContain('Other row');
});

test('completing an item renders no other item', async () => {
  await openPlan({ 'Other row': '2027-03-10', 'Completed row': '2027-03-10' });
  await pressControl(/^Completed row,/);

  const texts = await recordRenderedTexts(() => pressControl('Save record'));

  expect(texts).toContain('1 of 2 done');
  expect(texts).not.toContain('Other row');
});
