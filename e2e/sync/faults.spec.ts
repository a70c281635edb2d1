import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { AxiosError } from 'axios';
import { buildChildFields, buildRecordFields } from '../../dev/testing/fields';
import { buildCreation, buildUpdate } from '../../src/domain/changes';
import { pullChanges } from '../../src/sync/pull';
import {
  createChild,
  createMember,
  createRecord,
  createTokens,
  listRecords,
  setPlan,
} from '../support/api';
import { createNetworkError, Device } from '../support/device';

const test = base.extend({
  family: async ({}, use) => {
    const member = await createMember();
    const child = await createChild(member);
    const device = new Device();
    await device.signIn(await createTokens(member));
    await use({ member, child, device });
    await device.manager.close();
  },
});

function saveRecord({ device, child }, overrides = {}) {
  return device.save(buildCreation('records', buildRecordFields(child.id, overrides)));
}

function addPhoto({ device }) {
  return device.runtime.photos.addLocalPhoto(readFileSync('dev/photos/beans.jpg'));
}

function createUnauthorizedError() {
  const response = { status: 401, data: { code: 'unauthorized' } };
  return new AxiosError('401', AxiosError.ERR_BAD_REQUEST, undefined, undefined, response);
}

test('a chain created offline survives a restart and a pull that precedes the push', async ({
  family,
}) => {
  const { device, member } = family;
  device.setOnline(false);
  const child = buildCreation('children', buildChildFields({ name: 'Clara' }));
  const childId = child.entityId;
  const unit = buildCreation('units', { childId, title: 'Plants', subject: 'science' });
  const lesson = buildCreation('lessons', {
    unitId: unit.entityId,
    title: 'Seeds',
    order: 0,
    libraryItemId: null,
  });
  const item = buildCreation('planItems', {
    childId,
    lessonId: lesson.entityId,
    step: 'theory',
    dueDate: '2027-03-10',
  });
  const record = buildCreation(
    'records',
    buildRecordFields(childId, { planItemId: item.entityId }),
  );
  const changes = [child, unit, lesson, item, record];
  const findMissing = (tables) =>
    changes.filter(({ collection, entityId }) => !tables[collection].get(entityId));
  await device.save(...changes);
  await device.restart();
  await createRecord(member, family.child);

  await pullChanges({ ...device.runtime, snapshotStorage: device.services.snapshotStorage });
  expect(findMissing(device.tables)).toEqual([]);
  device.setOnline(true);
  await device.synchronize();

  expect(findMissing(device.runtime.store.getState().snapshot.tables)).toEqual([]);
  expect(device.queue).toEqual([]);
});

test('three lost responses of each kind leave one record with one photo', async ({ family }) => {
  const { device, member } = family;
  const lossCounts = { 'POST /media': 3, 'POST /sync': 3 };
  const uploadedPaths = new Set();
  device.interceptRequest = async (route, send) => {
    const response = await send();
    if (route === 'POST /media') uploadedPaths.add(JSON.parse(response.data).path);
    if (lossCounts[route]-- > 0) throw createNetworkError();
    return response;
  };

  await saveRecord(family, { photoPath: await addPhoto(family) });

  await expect.poll(() => device.queue, { timeout: 60_000 }).toEqual([]);
  expect((await listRecords(member)).map((record) => record.photoPath)).toEqual([...uploadedPaths]);
  const { items: achievements } = await member.request('GET', '/achievements');
  expect(achievements).toContainEqual(expect.objectContaining({ key: 'records_10', progress: 1 }));
});

test('a photo uploads after the cache directory is emptied', async ({ family }) => {
  const { device, member } = family;
  device.setOnline(false);
  await saveRecord(family, { photoPath: await addPhoto(family) });
  await device.services.cacheFiles.removeDirectory(member.id);
  await device.restart();

  device.setOnline(true);

  await expect
    .poll(() => listRecords(member))
    .toMatchObject([{ photoPath: expect.stringMatching(/^\w+\.jpg$/) }]);
});

test('a slow photo does not hold up another record', async ({ family }) => {
  const { device, member } = family;
  let finishUpload;
  const uploadGate = new Promise((resolve) => (finishUpload = resolve));
  device.interceptRequest = (route, send) =>
    route === 'POST /media' ? uploadGate.then(send) : send();

  await saveRecord(family, { title: 'With photo', photoPath: await addPhoto(family) });
  await saveRecord(family, { title: 'Without photo' });

  await expect.poll(() => listRecords(member)).toMatchObject([{ title: 'Without photo' }]);
  finishUpload();
});

test('a refused photo fails its record and keeps the text', async ({ family }) => {
  const { device } = family;
  const photoPath = await device.runtime.photos.addLocalPhoto(Buffer.from('not an image'));

  await saveRecord(family, { photoPath });
  await device.synchronize();

  expect(device.queue).toMatchObject([
    { state: { status: 'failed', code: 'not_a_jpeg' }, fields: { title: 'The beans sprouted' } },
  ]);
});

test('after a refused refresh, only the owner sees and sends the queue', async ({ family }) => {
  const { device, member } = family;
  const otherMember = await createMember();
  device.setOnline(false);
  await saveRecord(family);
  await saveRecord(family);
  await device.runtime.sendRequest({ method: 'POST', url: '/auth/signout' });
  device.setOnline(true);
  await expect.poll(() => device.runtime.session).toBeNull();

  await device.signIn(otherMember.tokens);
  expect([device.queue, device.tables.records.size, await listRecords(otherMember)]).toEqual([
    [],
    0,
    [],
  ]);
  await device.manager.signOut();
  await device.signIn(await createTokens(member));

  expect(await listRecords(member)).toHaveLength(2);
});

test('a refresh that times out signs nobody out', async ({ family }) => {
  const { device } = family;
  device.interceptRequest = async (route) => {
    if (route === 'POST /auth/refresh') throw new AxiosError('timeout', AxiosError.ECONNABORTED);
    throw createUnauthorizedError();
  };

  await device.synchronize();

  expect(device.runtime.store.getState().connection.syncErrorCode).toBe('timeout');
  expect(await device.services.tokenStorage.load()).not.toBeNull();
});

test('concurrent 401s share one refresh', async ({ family }) => {
  const { device } = family;
  let refreshCount = 0;
  device.interceptRequest = async (route, send) => {
    if (route === 'POST /auth/refresh') refreshCount++;
    else if (refreshCount === 0) throw createUnauthorizedError();
    return send();
  };

  await Promise.all(
    ['/me', '/records', '/children'].map((url) => device.runtime.sendRequest({ url })),
  );

  expect(refreshCount).toBe(1);
});

test('an inactive plan pauses sync without failing the change', async ({ family }) => {
  const { device, member } = family;
  await setPlan(member, 'expired');

  await saveRecord(family);

  await expect
    .poll(() => device.runtime.store.getState().account.profile.planStatus)
    .toBe('expired');
  expect(device.queue).toMatchObject([{ state: { status: 'pending' } }]);
});

test('an offline edit merges field by field with an edit made elsewhere', async ({ family }) => {
  const { device, member, child } = family;
  const record = await createRecord(member, child);
  const otherDevice = new Device();
  await otherDevice.signIn(member.tokens);
  await device.synchronize();
  device.setOnline(false);
  await device.save(buildUpdate('records', record, { title: 'From the first phone' }));
  await otherDevice.save(buildUpdate('records', record, { body: 'From the second phone' }));
  await otherDevice.synchronize();
  await otherDevice.manager.close();

  device.setOnline(true);
  await device.synchronize();

  expect(device.tables.records.get(record.id)).toMatchObject({
    title: 'From the first phone',
    body: 'From the second phone',
  });
});
