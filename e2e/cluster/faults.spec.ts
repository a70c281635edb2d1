import { randomUUID } from 'node:crypto';
import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { createMember, getSeedMember, listRecords } from '../support/api';
import { createNetworkError } from '../support/device';
import { DATA_DIRECTORY, FIRST_URL, SECOND_URL } from './support/cluster';
import {
  allowConnections,
  backUpDatabase,
  blockWrites,
  dropConnections,
  restoreDatabase,
} from './support/database';
import { sendRequest, test } from './support/fixtures';
import { waitUntil } from './support/service';

async function listTitles(member) {
  return (await listRecords(member)).map((record) => record.title).sort();
}

async function waitForEmptyQueue(device) {
  await waitUntil(async () => {
    await device.synchronize();
    return device.queue.length === 0;
  }, 'the queue is empty');
}

async function fetchStatus(url) {
  return (await sendRequest(null, 'GET', url)).status;
}

test('a server killed during a push loses and duplicates no record', async ({
  cluster,
  family: { member, device, saveRecord },
}) => {
  await saveRecord({ title: 'Acknowledged' });
  await waitForEmptyQueue(device);
  device.interceptRequest = (_route, send) =>
    send().then(() => Promise.reject(createNetworkError()));
  await saveRecord({ title: 'Committed, response lost' });
  await expect.poll(() => listTitles(member)).toHaveLength(2);
  const lock = await blockWrites('applied_mutations');
  await saveRecord({ title: 'Uncommitted' });
  await lock.waitForWriter();

  await cluster.secondServer.kill();
  await lock.release();
  device.interceptRequest = (_route, send) => send();
  await cluster.secondServer.start();
  await waitForEmptyQueue(device);

  expect(await listTitles(member)).toEqual([
    'Acknowledged',
    'Committed, response lost',
    'Uncommitted',
  ]);
});

test('a server killed during a chat loses and duplicates no message', async ({
  cluster,
  chat,
  connectSocket,
}) => {
  const messages = ['Acknowledged', 'Sent twice', 'Uncommitted'].map(chat.buildMessage);
  const { socket } = await connectSocket(chat.sender, SECOND_URL);
  await socket.emitWithAck('message:send', messages[0]);
  await socket.emitWithAck('message:send', messages[1]);
  const lock = await blockWrites('notifications');
  socket.emit('message:send', messages[2]);
  await lock.waitForWriter();

  await cluster.secondServer.kill();
  await lock.release();
  const { socket: nextSocket } = await connectSocket(chat.sender, FIRST_URL);
  for (const message of messages.slice(1)) await nextSocket.emitWithAck('message:send', message);

  expect(await chat.listMessages()).toMatchObject(messages);
});

test('SIGTERM lets a request finish and tells sockets to reconnect', async ({
  cluster,
  connectSocket,
}) => {
  const member = await createMember();
  const { socket } = await connectSocket(member, SECOND_URL);
  const lock = await blockWrites('users');
  const response = sendRequest(member, 'PATCH', `${SECOND_URL}/me`, { displayName: 'Ana Lima' });
  await lock.waitForWriter();

  const exitCode = cluster.secondServer.terminate();
  await waitUntil(() => socket.disconnected, 'the socket is closed');
  await lock.release();

  expect((await response).status).toBe(200);
  expect(socket.active).toBe(true);
  expect(await exitCode).toBe(0);
});

test('without the database, requests answer 503 and recover with no restart', async ({
  family: { member, device, saveRecord },
}) => {
  dropConnections();
  await saveRecord({ title: 'Saved during the outage' });
  const response = await sendRequest(member, 'GET', `${FIRST_URL}/records`);
  const liveStatus = await fetchStatus(`${FIRST_URL}/health/live`);
  const readyStatus = await fetchStatus(`${FIRST_URL}/health/ready`);

  allowConnections();
  await waitForEmptyQueue(device);

  expect([response.status, (await response.json()).code]).toEqual([503, 'service_unavailable']);
  expect([liveStatus, readyStatus]).toEqual([204, 503]);
  expect(await listTitles(member)).toEqual(['Saved during the outage']);
});

test('with SMTP down, records sync and a mail waits for its return', async ({
  cluster,
  family: { member, device, saveRecord },
}) => {
  await cluster.smtp.kill();
  const outputOffset = cluster.worker.output.length;
  await member.request('POST', '/auth/reset', { email: member.email });
  await expect.poll(() => cluster.worker.output.slice(outputOffset)).toContain(' retry: ');

  await saveRecord({ title: 'No SMTP' });
  await waitForEmptyQueue(device);
  await cluster.smtp.start();

  expect(await listTitles(member)).toEqual(['No SMTP']);
  await expect.poll(() => cluster.listMail(member.email)).toHaveLength(1);
  expect(cluster.worker.output).not.toContain(member.email);
});

test('with the media directory unwritable, the photo stays queued', async ({
  cluster: { mediaDirectory },
  family: { member, device, saveRecord },
}) => {
  // A file in the directory's position refuses even root, which permissions do not.
  renameSync(mediaDirectory, `${mediaDirectory}.moved`);
  writeFileSync(mediaDirectory, '');
  const photoPath = await device.runtime.photos.addLocalPhoto(readFileSync('dev/photos/cake.jpg'));
  await saveRecord({ photoPath });
  await device.synchronize();
  const queueDuringFault = device.queue;

  rmSync(mediaDirectory);
  renameSync(`${mediaDirectory}.moved`, mediaDirectory);
  await waitForEmptyQueue(device);

  expect(queueDuringFault).toMatchObject([{ state: { status: 'pending' }, fields: { photoPath } }]);
  const [record] = await listRecords(member);
  const photo = await sendRequest(member, 'GET', `${FIRST_URL}/media/${record.photoPath}`);
  expect(photo.status).toBe(200);
});

test('with Redis down, members sign in and records sync', async ({
  cluster,
  family: { member, device, saveRecord },
}) => {
  await cluster.redis.kill();

  await saveRecord({ title: 'No Redis' });
  await waitForEmptyQueue(device);

  expect(await listTitles(member)).toEqual(['No Redis']);
  expect(await createMember()).toHaveProperty('id');
});

test('with Redis down, a reset request answers 503, and works after its return', async ({
  cluster,
}) => {
  const { email } = await createMember();
  await cluster.redis.kill();

  const response = await sendRequest(null, 'POST', `${FIRST_URL}/auth/reset`, { email });
  await cluster.redis.start();
  await sendRequest(null, 'POST', `${FIRST_URL}/auth/reset`, { email });

  expect(response.status).toBe(503);
  await expect.poll(() => cluster.listMail(email)).toHaveLength(1);
});

test('a support reply written while Redis is down is mailed after its return', async ({
  cluster,
}) => {
  const [member, staff] = [await createMember(), await getSeedMember('staff')];
  const ticket = await member.request('POST', '/tickets', {
    id: randomUUID(),
    topic: 'other',
    text: 'Help',
    appVersion: '1.0.0',
    unsentChangeCount: 0,
  });
  await cluster.redis.kill();
  const reply = { id: randomUUID(), text: 'Try now.' };
  await staff.request('POST', `/staff/tickets/${ticket.id}/messages`, reply);

  await cluster.redis.start();
  cluster.queueTask('candeia.mail.tasks.drain_outbox');

  await expect
    .poll(() => cluster.listMail(member.email))
    .toEqual([expect.stringContaining('Try now.')]);
});

test("after a restore from an older backup, a phone's newer records return", async ({
  cluster,
  family: { member, device, saveRecord },
}) => {
  const backupFile = `${DATA_DIRECTORY}/backup.dump`;
  await saveRecord({ title: 'Before the backup' });
  await waitForEmptyQueue(device);
  backUpDatabase(backupFile);
  await saveRecord({ title: 'Newer than the backup' });
  await waitForEmptyQueue(device);
  device.setOnline(false);

  restoreDatabase(backupFile);
  cluster.runFlaskCommand('sync rotate-epoch');
  await expect.poll(() => fetchStatus(`${FIRST_URL}/health/ready`)).toBe(204);
  expect(await listTitles(member)).toEqual(['Before the backup']);
  device.setOnline(true);

  await expect
    .poll(() => listTitles(member))
    .toEqual(['Before the backup', 'Newer than the backup']);
});
