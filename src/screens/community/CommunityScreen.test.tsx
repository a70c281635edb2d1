import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { FakeApiError } from '../../../dev/fakes/memory/api';
import { ANA, buildPage, buildPost, POST_ID } from '../../../dev/testing/community';
import { openCommunity, runAndSettle } from '../../../dev/testing/communityScreen';
import { pressControl, typeText } from '../../../dev/testing/renderApp';

test('a like shows at once and rolls back when the request fails', async () => {
  const { api } = await openCommunity();
  let failRequest;
  api.on(`PUT /posts/${POST_ID}/like`, () => new Promise((_, reject) => (failRequest = reject)));

  await pressControl('Like, 2');
  expect(await screen.findByRole('button', { name: 'Unlike, 3' })).toBeVisible();
  await runAndSettle(() => failRequest(new FakeApiError(0, 'network')));

  expect(screen.getByRole('button', { name: 'Like, 2' })).toBeVisible();
});

test('like and unlike before a failure end as the server has them', async () => {
  const { api } = await openCommunity();
  let failRequest;
  api.on(`PUT /posts/${POST_ID}/like`, () => new Promise((_, reject) => (failRequest = reject)));
  api.failRoute(`DELETE /posts/${POST_ID}/like`, 0, 'network');

  await pressControl('Like, 2');
  await pressControl('Unlike, 3');
  await runAndSettle(() => failRequest(new FakeApiError(0, 'network')));

  expect(screen.getByRole('button', { name: 'Like, 2' })).toBeVisible();
});

test('a post whose response was lost is retried with the same id', async () => {
  const { api } = await openCommunity();
  api.failRoute('POST /posts', 0, 'network');
  await pressControl(/How did today go/);
  await typeText('Your post', 'We read all morning.');

  await pressControl('Post');
  await screen.findByText(/We can’t reach Candeia/);
  await pressControl('Post');

  await waitFor(() => expect(api.findRequests('POST /posts')).toHaveLength(2));
  const [first, second] = api.findRequests('POST /posts');
  expect(second.body).toEqual(first.body);
});

test('a post over 2,000 characters is not sent', async () => {
  const { api } = await openCommunity();
  await pressControl(/How did today go/);
  await typeText('Your post', 'a'.repeat(2001));

  await pressControl('Post');

  expect(await screen.findByText('This is too long. Please shorten it.')).toBeVisible();
  expect(api.findRequests('POST /posts')).toEqual([]);
});

test('offline, the post and a typed comment stay under the banner', async () => {
  const { connectivity } = await openCommunity();
  await pressControl('Comments, 0');
  await typeText('Write a comment…', 'Lovely');

  await runAndSettle(() => connectivity.setOnline(false));

  expect(screen.getByText(/This will update when you reconnect/)).toBeVisible();
  expect(screen.getByText('Fractions clicked.')).toBeVisible();
  expect(screen.getByDisplayValue('Lovely')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('an own post leaves the feed when it is deleted', async () => {
  const { api } = await openCommunity(buildPost({ author: ANA }));
  api.on(`DELETE /posts/${POST_ID}`, () => {
    api.on('GET /posts', () => buildPage([]));
    return null;
  });

  await pressControl('More options');
  await pressControl('Delete post');
  await pressControl('Delete');

  expect(await screen.findByText('No posts yet')).toBeVisible();
});

test('a listed post that was removed opens as no longer available', async () => {
  const { api } = await openCommunity();
  api.failRoute(`GET /posts/${POST_ID}`, 404, 'not_found');

  await pressControl('Comments, 0');

  expect(await screen.findByText('This is no longer available')).toBeVisible();
});

test('a post that turns out to be removed leaves the feed', async () => {
  const { api } = await openCommunity();
  api.failRoute(`GET /posts/${POST_ID}`, 404, 'not_found');
  await pressControl('Comments, 0');
  await screen.findByText('This is no longer available');

  await pressControl('Back');

  expect(await screen.findByText('No posts yet')).toBeVisible();
});

test('a post cannot be sent while its photo is being prepared', async () => {
  const { photoPicker } = await openCommunity();
  photoPicker.pickPhoto = () => new Promise(() => {});
  await pressControl(/How did today go/);

  await pressControl('Choose a photo');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled());
});

test('closing the editor asks before discarding a typed post', async () => {
  await openCommunity();
  await pressControl(/How did today go/);
  await typeText('Your post', 'We read all morning.');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('We read all morning.');
});

test('a typed comment is still there after leaving the post', async () => {
  await openCommunity();
  await pressControl('Comments, 0');
  await typeText('Write a comment…', 'Lovely');

  await pressControl('Back');
  await pressControl('Comments, 0');

  expect(await screen.findByLabelText('Write a comment…')).toHaveDisplayValue('Lovely');
});

test('a deletion that ends after its post was closed leaves the next screen open', async () => {
  const { api } = await openCommunity(buildPost({ author: ANA }));
  let finishRequest;
  api.on(`DELETE /posts/${POST_ID}`, () => new Promise((resolve) => (finishRequest = resolve)));
  await pressControl('Comments, 0');
  await pressControl('More options');
  await pressControl('Delete post');
  await pressControl('Delete');
  await waitFor(() => expect(finishRequest).toBeDefined());
  await pressControl('Back');
  await pressControl(/How did today go/);

  await runAndSettle(() => finishRequest(null));

  expect(screen.getByLabelText('Your post')).toBeVisible();
});

test('the feed shows a changed name on the member’s own posts', async () => {
  const { api } = await openCommunity(buildPost({ author: ANA }));
  const author = { ...ANA, displayName: 'Ana Lima' };
  api.on('GET /posts', () => buildPage([buildPost({ author })]));
  await pressControl('More', 'tab');
  await pressControl('Settings');
  await pressControl(/^Profile/);
  await typeText('Your name', 'Ana Lima');

  await pressControl('Save');
  await screen.findByText('Profile saved');
  await pressControl('Back');
  await pressControl('Community', 'tab');

  expect(await within(screen.getByTestId('post')).findByText('Ana Lima')).toBeVisible();
});

describe('report', () => {
  async function openReport() {
    await pressControl('More options');
    await pressControl('Report post');
  }

  test('hardware Back closes the sheet and keeps the typed details', async () => {
    await openCommunity();
    await openReport();
    await typeText('Details (optional)', 'It shows an address.');

    await runAndSettle(() => fireEvent(screen.getByText('Send report'), 'requestClose'));
    await openReport();

    expect(await screen.findByLabelText('Details (optional)')).toHaveDisplayValue(
      'It shows an address.',
    );
  });

  test('the details field stays in view when the keyboard shrinks the sheet', async () => {
    await openCommunity();
    await openReport();
    const detailsField = await screen.findByLabelText('Details (optional)');
    fireEvent(detailsField, 'layout', { nativeEvent: { layout: { height: 560 } } });

    fireEvent(detailsField, 'layout', { nativeEvent: { layout: { height: 380 } } });

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
  });

  test('offline, a report cannot be sent', async () => {
    const { connectivity } = await openCommunity();
    await openReport();
    await screen.findByText('Send report');

    await runAndSettle(() => connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });
});
