import { randomUUID } from 'node:crypto';
import { test as base } from '@playwright/test';
import { io } from 'socket.io-client';
import { buildRecordFields } from '../../../dev/testing/fields';
import { buildCreation } from '../../../src/domain/changes';
import { createChild, createMember } from '../../support/api';
import { Device } from '../../support/device';
import { Cluster, SECOND_URL } from './cluster';
import { waitUntil } from './service';

export const test = base.extend({
  sharedCluster: [
    async ({}, use) => {
      const cluster = new Cluster();
      await cluster.prepare();
      await use(cluster);
      await cluster.kill();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  cluster: [
    async ({ sharedCluster }, use, testInfo) => {
      await sharedCluster.start();
      await use(sharedCluster);
      if (testInfo.status === testInfo.expectedStatus) return;
      for (const [name, service] of Object.entries(sharedCluster.services)) {
        console.log(`${name}:\n${service.output.slice(-3000)}`);
      }
    },
    { auto: true },
  ],

  /** A member with a child, whose device syncs with the second server. */
  family: async ({}, use) => {
    const member = await createMember();
    const child = await createChild(member);
    const device = new Device(SECOND_URL);
    await device.signIn(member.tokens);
    const saveRecord = (fields = {}) =>
      device.save(buildCreation('records', buildRecordFields(child.id, fields)));
    await use({ member, child, device, saveRecord });
    await device.manager.close();
  },

  /** Two members and their conversation. */
  chat: async ({}, use) => {
    const [sender, recipient] = [await createMember(), await createMember()];
    const { id } = await sender.request('POST', '/conversations', { memberId: recipient.id });
    const buildMessage = (text) => ({ id: randomUUID(), conversationId: id, text });
    const listMessages = async () =>
      (await recipient.request('GET', `/conversations/${id}/messages`)).items.reverse();
    await use({ sender, recipient, buildMessage, listMessages });
  },

  /** Resolves to the socket and `events`, the names of the events that it has received. */
  connectSocket: async ({}, use) => {
    const sockets = [];
    await use(async (member, url) => {
      const auth = { token: member.tokens.accessToken };
      const socket = io(url, { auth, forceNew: true, transports: ['websocket'] });
      sockets.push(socket);
      const events = [];
      socket.onAny((name) => events.push(name));
      await waitUntil(() => socket.connected, `a socket connects to ${url}`);
      return { socket, events };
    });
    sockets.forEach((socket) => socket.disconnect());
  },
});

/** Resolves to the response, whatever its status. `member` is null for a public route. */
export function sendRequest(member, method, url, body?, headers = {}) {
  return fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      // An idle connection would delay a graceful shutdown.
      Connection: 'close',
      ...(member && { Authorization: `Bearer ${member.tokens.accessToken}` }),
      ...headers,
    },
    body: JSON.stringify(body),
  });
}
