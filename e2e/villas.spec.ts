import { randomUUID } from 'node:crypto';
import { createMember } from './support/api';
import {
  chooseDate,
  chooseOption,
  expect,
  getField,
  getText,
  pressButton,
  test,
} from './support/app';
import { approveApplication, createVilla, getVillaCard, openVillas } from './support/villas';

const [MANAUS, BELEM, CUIABA, PALMAS, MACAPA, BOA_VISTA, TERESINA] = [
  '1302603',
  '1501402',
  '5103403',
  '1721000',
  '1600303',
  '1400100',
  '2211001',
];

test("with location denied, the list centres on the member's region", async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('locationDenied', 'true'));

  await openVillas(page, await createMember());

  await expect(getText(page, 'Centre of Londrina, PR')).toBeVisible();
  await expect(page.getByText('Location is off for Candeia')).toBeVisible();
  await expect(page.getByTestId('villa-card')).toHaveText([
    /Ipê Amarelo.*3 km/,
    /Araucária.*21 km/,
    /Sabiá.*34 km/,
  ]);
});

test('with location allowed, the search uses the rounded position', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -8.051234, longitude: -34.884321 });
  const search = page.waitForRequest(/\/villas\?/);

  await openVillas(page, await createMember());

  await expect(page.getByTestId('villa-card')).toHaveText([/Capibaribe/]);
  expect((await search).url()).toMatch(/lat=-8\.05&lng=-34\.88$/);
});

test('selecting a villa on the map selects its row', async ({ page }) => {
  await openVillas(page, await createMember());

  await pressButton(page, 'Villa Sabiá');

  await expect(page.getByTestId('selected-villa-card')).toContainText('Villa Sabiá');
});

test('a member with no region is asked for one', async ({ page }) => {
  await openVillas(page, await createMember({ regionId: null }));

  await pressButton(page, 'Choose your city');
  await page.getByRole('searchbox').fill('recife');
  await pressButton(page, 'Recife, PE');

  await expect(getVillaCard(page, 'Villa Capibaribe')).toBeVisible();
});

test('an empty search offers a wider radius', async ({ page }) => {
  await openVillas(page, await createMember({ regionId: '4115200' }));
  await expect(getText(page, 'No villa within 50 km yet')).toBeVisible();

  await pressButton(page, 'Search within 100 km');

  await expect(getVillaCard(page, 'Villa Araucária')).toBeVisible();
});

test('a second request to join is blocked and shows Request pending', async ({ page }) => {
  const villa = await createVilla(await createMember(), MANAUS, 'Villa Rio Negro');
  const member = await createMember({ regionId: MANAUS });
  await openVillas(page, member);
  await getVillaCard(page, 'Villa Rio Negro').click();

  await pressButton(page, 'Request to join');
  await pressButton(page, 'Send request');

  await expect(page.getByRole('button', { name: 'Request pending' })).toBeDisabled();
  await expect(member.request('POST', `/villas/${villa.id}/join-requests`, {})).rejects.toThrow(
    'request_pending',
  );
});

test('a request can be withdrawn', async ({ page }) => {
  const villa = await createVilla(await createMember(), BELEM, 'Villa Guamá');
  const member = await createMember();
  await member.request('POST', `/villas/${villa.id}/join-requests`, {});
  await openVillas(page, member);
  await getVillaCard(page, 'Villa Guamá').click();

  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Withdraw request');

  await expect(page.getByRole('button', { name: 'Request to join' })).toBeEnabled();
});

test('from an application to a member reading the meeting details', async ({
  page,
  openSecondDevice,
}) => {
  const coordinator = await createMember({ displayName: 'Helena Lima', regionId: CUIABA });
  await openVillas(page, coordinator);
  await page.getByRole('button', { name: 'Apply to coordinate' }).click();
  await getField(page, 'Proposed name').fill('Villa Pantanal');
  await getField(page, 'Description').fill('Saturday mornings.');
  await getField(page, 'Your experience').fill('Four years.');
  await pressButton(page, 'Send application');
  await expect(page.getByRole('button', { name: 'Application pending' })).toBeVisible();
  await approveApplication(coordinator);

  await openVillas(page, coordinator);
  await getVillaCard(page, 'Villa Pantanal').click();
  await pressButton(page, 'Coordinator panel');
  await page.getByRole('tab', { name: 'Meetings' }).click();
  await pressButton(page, 'Add a meeting');
  await chooseDate(page, 'Date', '2099-03-14');
  await chooseOption(page, 'Time', '10:30');
  await getField(page, 'What you will do').fill('Poetry picnic');
  await getField(page, 'Address').fill('Rua das Flores, 12');
  await pressButton(page, 'Save meeting');

  const memberPage = await openSecondDevice();
  const member = await createMember({ regionId: CUIABA });
  await openVillas(memberPage, member);
  await getVillaCard(memberPage, 'Villa Pantanal').click();
  await expect(getText(memberPage, '10:30')).toBeVisible();
  await expect(getText(memberPage, 'Rua das Flores, 12')).toHaveCount(0);
  await pressButton(memberPage, 'Request to join');
  await getField(memberPage, 'Introduce your family').fill('Two girls, 6 and 9.');
  await pressButton(memberPage, 'Send request');
  await expect(memberPage.getByRole('button', { name: 'Withdraw' })).toBeVisible();

  await page.getByRole('tab', { name: 'Requests, 1' }).click();
  await expect(getText(page, 'Two girls, 6 and 9.')).toBeVisible();
  await pressButton(page, 'Approve');

  await expect(getText(memberPage, 'Rua das Flores, 12')).toBeVisible();
});

test('a coordinator moves the area by tapping the map', async ({ page }) => {
  const coordinator = await createMember();
  const villa = await createVilla(coordinator, PALMAS, 'Villa Jalapão');
  await openVillas(page, coordinator);
  await getVillaCard(page, 'Villa Jalapão').click();
  await pressButton(page, 'Coordinator panel');
  await pressButton(page, 'Villa settings');
  await pressButton(page, 'Edit villa');

  await page
    .getByTestId('map')
    .filter({ visible: true })
    .click({ position: { x: 300, y: 118 } });
  await pressButton(page, 'Save');

  await expect(getText(page, 'Villa saved')).toBeVisible();
  expect((await coordinator.request('GET', `/villas/${villa.id}`)).geo.lng).toBeCloseTo(
    villa.geo.lng + 0.11,
    1,
  );
});

test('a closed villa leaves the list', async ({ page }) => {
  const coordinator = await createMember({ regionId: MACAPA });
  await createVilla(coordinator, MACAPA, 'Villa Equador');
  await openVillas(page, coordinator);
  await getVillaCard(page, 'Villa Equador').click();
  await pressButton(page, 'Coordinator panel');

  await pressButton(page, 'Villa settings');
  await pressButton(page, 'Close villa');
  await page
    .getByRole('dialog', { name: 'Close Villa Equador?' })
    .getByRole('button', { name: 'Close villa' })
    .click();

  await expect(getText(page, 'No villa within 50 km yet')).toBeVisible();
});

test('a meeting in the past gets a field error', async ({ page }) => {
  const coordinator = await createMember();
  await createVilla(coordinator, TERESINA, 'Villa Poti');
  await openVillas(page, coordinator);
  await getVillaCard(page, 'Villa Poti').click();
  await pressButton(page, 'Coordinator panel');
  await page.getByRole('tab', { name: 'Meetings' }).click();
  await pressButton(page, 'Add a meeting');
  await chooseDate(page, 'Date', '2020-03-14');
  await getField(page, 'What you will do').fill('Poetry picnic');
  await getField(page, 'Address').fill('The park');

  await pressButton(page, 'Save meeting');

  await expect(getText(page, 'Choose a date and time that are still to come.')).toBeVisible();
});

test.describe('in Rio Branco', () => {
  test.use({ timezoneId: 'America/Rio_Branco' });

  test("a meeting's time is shown in the reader's time zone", async ({ page }) => {
    const coordinator = await createMember();
    const villa = await createVilla(coordinator, BOA_VISTA, 'Villa Roraima');
    const meeting = { startsAt: '2099-03-14T09:30:00-03:00', title: 'Picnic', address: 'The park' };
    await coordinator.request('PUT', `/villas/${villa.id}/meetings/${randomUUID()}`, meeting);
    await openVillas(page, coordinator);

    await getVillaCard(page, 'Villa Roraima').click();

    await expect(getText(page, 'Saturday · 07:30')).toBeVisible();
  });
});
