import { expect, test } from '@playwright/test';
import * as fc from 'fast-check';
import { buildChildFields } from '../../dev/testing/fields';
import { buildCreation, buildUpdate } from '../../src/domain/changes';
import { createMember, listRecords } from '../support/api';
import { createNetworkError, Device } from '../support/device';
import { buildPlanChain, EDITS } from './randomEdits';

const EVENTS = {
  goOffline: (device) => device.setOnline(false),
  goOnline: (device) => device.setOnline(true),
  synchronize: (device) => device.synchronize(),
  restart: (device) => device.restart(),
  loseResponses(device, number) {
    let remainingCount = 1 + (number % 3);
    device.interceptRequest = async (_route, send) => {
      const response = await send();
      if (remainingCount-- > 0) throw createNetworkError();
      return response;
    };
  },
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  name: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(EDITS)) },
    { weight: 1, arbitrary: fc.constantFrom('addRecord', 'completeItem') },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(EVENTS)) },
  ),
  number: fc.nat(1000),
});

async function createDevices(member) {
  const devices = [new Device(), new Device(), new Device()];
  const child = buildCreation('children', buildChildFields());
  await devices[0].signIn(member.tokens);
  await devices[0].save(child, ...buildPlanChain(child.entityId, 0));
  await devices[0].synchronize();
  await Promise.all(devices.slice(1).map((device) => device.signIn(member.tokens)));
  return devices;
}

/** Does what the list of failed changes offers: another child for a record, Discard otherwise. */
async function drainQueue(device) {
  device.interceptRequest = (_route, send) => send();
  device.setOnline(true);
  await device.synchronize();
  const failed = device.queue.find(({ state }) => state.status === 'failed');
  if (!failed) return;
  if (failed.collection === 'records' && failed.state.code === 'parent_deleted') {
    const child = buildCreation('children', buildChildFields());
    const record = device.tables.records.get(failed.entityId);
    await device.save(child, buildUpdate('records', record, { childId: child.entityId }));
  } else {
    await device.runtime.sync.discardChanges(failed.entityId);
  }
  await drainQueue(device);
}

async function checkScenario(steps) {
  const member = await createMember();
  const devices = await createDevices(member);
  const expectedRecordIds = new Set();
  try {
    for (const { deviceIndex, name, number } of steps) {
      const device = devices[deviceIndex];
      if (name in EVENTS) {
        await EVENTS[name](device, number);
        continue;
      }
      const changes = EDITS[name](device.tables, number);
      await device.save(...changes);
      for (const { kind, entityId } of changes.filter(
        ({ collection }) => collection === 'records',
      )) {
        if (kind === 'create') expectedRecordIds.add(entityId);
        if (kind === 'delete') expectedRecordIds.delete(entityId);
      }
    }
    for (const device of devices) await drainQueue(device);
    for (const device of devices) await device.synchronize();

    expect(devices.map((device) => device.queue)).toEqual([[], [], []]);
    expect(devices[1].tables).toEqual(devices[0].tables);
    expect(devices[2].tables).toEqual(devices[0].tables);
    expect(new Set(devices[0].tables.records.keys())).toEqual(expectedRecordIds);
    expect(new Set((await listRecords(member)).map(({ id }) => id))).toEqual(expectedRecordIds);
  } finally {
    await Promise.all(devices.map((device) => device.manager.close()));
  }
}

test('three devices converge on all six collections and lose no saved record', async () => {
  const scenario = fc.array(stepArbitrary, { minLength: 40, maxLength: 80 });

  await fc.assert(fc.asyncProperty(scenario, checkScenario), {
    seed: 2027,
    numRuns: 15,
    endOnFailure: true,
    unbiased: true,
  });
});
