import { randomUUID } from 'node:crypto';
import { buildRecordFields } from '../../dev/testing/fields';
import { API_URL } from './api';
import { expect, pressButton } from './app';
import { openAppAtFixedTime } from './plan';

const MAX_PUSH_COUNT = 200;

export async function openExport(page, member) {
  await openAppAtFixedTime(page, member);
  await pressButton(page, 'Export PDF');
}

/** The HTML that the preview's printer last sent to the print dialog. */
export async function readPrintedHtml(page) {
  const uri = await page.locator('#print-frame').getAttribute('src', { timeout: 100_000 });
  return page.evaluate(async (source) => (await fetch(source)).text(), uri);
}

/** A JPEG of hundreds of overlapping squares, so that it compresses poorly. */
export async function drawPhoto(page, seed, { width, height }) {
  const base64 = await page.evaluate(
    (options) => {
      let state = options.seed + 1;
      const drawNumber = (limit) => (state = (state * 48_271) % 2_147_483_647) % limit;
      const canvas = Object.assign(document.createElement('canvas'), options.size);
      const context = canvas.getContext('2d');
      for (let side = 400; side > 2; side *= 0.996) {
        context.fillStyle = `hsl(${drawNumber(160)} 45% ${20 + drawNumber(65)}%)`;
        const [x, y] = [drawNumber(canvas.width), drawNumber(canvas.height)];
        context.fillRect(x - side / 2, y - side / 2, side, side);
      }
      return canvas.toDataURL('image/jpeg', 0.9).split(',')[1];
    },
    { seed, size: { width, height } },
  );
  return Buffer.from(base64, 'base64');
}

export async function uploadPhoto(member, jpeg) {
  const body = new FormData();
  body.append('file', new Blob([jpeg], { type: 'image/jpeg' }), 'photo.jpg');
  const headers = { Authorization: `Bearer ${member.tokens.accessToken}` };
  const response = await fetch(`${API_URL}/media`, { method: 'POST', headers, body });
  expect(response.ok).toBe(true);
  return (await response.json()).path;
}

/** Creates one record for each entry of `overrides`, in few requests. */
export async function createRecords(member, child, overrides) {
  const mutations = overrides.map((fields) => ({
    id: randomUUID(),
    collection: 'records',
    entityId: randomUUID(),
    operation: 'upsert',
    updatedAt: new Date().toISOString(),
    fields: buildRecordFields(child.id, fields),
  }));
  while (mutations.length > 0) {
    await member.request('POST', '/sync', { mutations: mutations.splice(0, MAX_PUSH_COUNT) });
  }
}
