import { randomUUID } from 'node:crypto';
import accounts from '../dev/accounts.json';
import { API_URL, createChild, createMember, createTokens, PASSWORD, setPlan } from './support/api';
import {
  expect,
  getField,
  getText,
  openApp,
  openTab,
  pressButton,
  signIn,
  test,
} from './support/app';
import { fillChild } from './support/children';

test('a new account with an active plan sees onboarding and has no records', async ({ page }) => {
  const member = await createMember(null);
  await openApp(page);

  await signIn(page, member.email);

  await expect(getText(page, 'Welcome to Candeia')).toBeVisible();
  await pressButton(page, 'Skip');
  await expect(getText(page, 'Your year starts here')).toBeVisible();
  await expect(page.getByTestId('record-card')).toHaveCount(0);
});

test('an expired plan shows Plan inactive and no tabs', async ({ page }) => {
  await openApp(page);

  await signIn(page, accounts.expiredMember.email, accounts.expiredMember.password);

  await expect(getText(page, 'Plan inactive')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('signing up leads to Plan inactive', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Create an account');

  await getField(page, 'Email').fill(`${randomUUID()}@example.com`);
  await getField(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Create account');

  await expect(getText(page, 'No plan')).toBeVisible();
});

test('Refresh opens the app once the plan is active', async ({ page }) => {
  const member = await createMember();
  await setPlan(member, 'expired');
  await openApp(page, member);
  await expect(getText(page, 'Plan inactive')).toBeVisible();

  await setPlan(member, 'active');
  await pressButton(page, 'Refresh');

  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('sign-in ignores case and spaces around the email', async ({ page }) => {
  const member = await createMember();
  await openApp(page);

  await signIn(page, ` ${member.email.toUpperCase()} `);

  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('onboarding saves the name, the region and a first child', async ({ page }) => {
  await openApp(page, await createMember(null));

  await getField(page, 'Your name').fill('Júlia Ramos');
  await page.getByRole('button', { name: 'City:' }).click();
  await page.getByRole('searchbox').fill('santa barbara doeste');
  await pressButton(page, "Santa Bárbara d'Oeste, SP");
  await pressButton(page, 'Continue');
  await fillChild(page, { name: 'Clara', birthDate: '2020-05-02', stage: 'Literacy' });
  await pressButton(page, 'Add child');

  await openTab(page, 'More');
  await expect(getText(page, 'Júlia Ramos')).toBeVisible();
  await expect(page.getByText("Santa Bárbara d'Oeste, SP")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Clara' })).toBeVisible();
});

test('Skip is remembered on another device', async ({ page, openSecondDevice }) => {
  const member = await createMember(null);
  await openApp(page, member);
  const update = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await pressButton(page, 'Skip');
  await update;

  const secondPage = await openSecondDevice();
  await openApp(secondPage, { tokens: await createTokens(member) });

  await expect(getText(secondPage, 'Your year starts here')).toBeVisible();
});

test('launch shows stored data while the server is unreachable', async ({ page }) => {
  const member = await createMember();
  await createChild(member);
  await openApp(page, member);
  await expect(getText(page, 'Your year starts here')).toBeVisible();

  await page.route(`${API_URL}/**`, () => {});
  await page.reload();

  await openTab(page, 'More');
  await expect(page.getByRole('button', { name: 'Bento' })).toBeVisible();
});

test.describe('on a phone in Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('a field error is in Portuguese, and the typed text stays', async ({ page }) => {
    await openApp(page);

    await getField(page, 'E-mail').fill('ana@');
    await pressButton(page, 'Entrar');

    await expect(getText(page, 'Digite um e-mail como nome@exemplo.com.')).toBeVisible();
    await expect(getField(page, 'E-mail')).toHaveValue('ana@');
  });
});

test('a member who skipped onboarding adds a name from More', async ({ page }) => {
  await openApp(page, await createMember(null));
  await pressButton(page, 'Skip');
  await openTab(page, 'More');

  await getText(page, 'Add your name').click();
  await getField(page, 'Your name').fill('Júlia Ramos');
  await pressButton(page, 'Save');

  await expect(getText(page, 'Júlia Ramos')).toBeVisible();
  await expect(getText(page, 'Add your name')).toHaveCount(0);
});
