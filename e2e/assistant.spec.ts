import { listRecords } from './support/api';
import { expect, getField, getText, openApp, openTab, pressButton, test } from './support/app';
import { createLibraryMember, sendMessage } from './support/library';

const DAY_FIELD = 'Describe your day…';
const ACCOUNT = 'yesterday bento measured the beans we planted and drew the root';

async function requestDraft(page) {
  const member = await createLibraryMember();
  await openApp(page, member);
  await pressButton(page, 'Open assistant');
  await sendMessage(page, DAY_FIELD, ACCOUNT);
  return member;
}

test('saving a draft creates one record, for the child and the day that it names', async ({
  page,
}) => {
  const member = await requestDraft(page);
  await expect(page.getByTestId('draft-card')).toContainText('Bento · Yesterday');

  await pressButton(page, 'Edit and save');
  await pressButton(page, 'Save record');

  await expect(page.getByRole('button', { name: 'Open record' })).toBeVisible();
  await expect
    .poll(() => listRecords(member))
    .toMatchObject([
      { title: 'Measuring the beans we planted', subject: 'science', childId: member.bento.id },
    ]);
});

test('closing a draft without saving creates no record', async ({ page }) => {
  const member = await requestDraft(page);

  await pressButton(page, 'Edit and save');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await expect(getText(page, 'Your year starts here')).toBeVisible();
  expect(await listRecords(member)).toEqual([]);
});

test('an answer cites a lesson that opens, and is still there after a restart', async ({
  page,
}) => {
  await openApp(page, await createLibraryMember());
  await pressButton(page, 'Open assistant');
  await openTab(page, 'Question');
  await pressButton(page, 'How do I teach fractions?');
  await expect(page.getByText('In the home method:')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Open assistant');
  await page.getByRole('link', { name: 'Halves and quarters' }).click();

  await expect(page.getByRole('heading', { name: 'Halves and quarters' })).toBeVisible();
});

test('a lost reply is retried without being counted twice', async ({ page }) => {
  await page.route(
    '**/assistant',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await requestDraft(page);
  await expect(getField(page, DAY_FIELD)).toHaveValue(ACCOUNT);

  await pressButton(page, 'Try again');

  await expect(page.getByTestId('draft-card')).toHaveCount(1);
  await expect(getText(page, '49 requests left today')).toBeVisible();
});

test('an answer longer than the screen is shown from its start', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, await createLibraryMember());
  await pressButton(page, 'Open assistant');
  await openTab(page, 'Question');

  await pressButton(page, 'How do I teach fractions?');

  await expect(page.getByText(/^Teach fractions first/)).toBeInViewport({ ratio: 0.9 });
});
