import { randomUUID } from 'node:crypto';
import { createChild, createMember } from './api';
import { expect, openApp, openTab } from './app';

/** Noon on Wednesday 2027-03-10 in São Paulo. */
export const NOW = new Date('2027-03-10T15:00:00Z');

export async function createFamily() {
  const member = await createMember();
  return { member, child: await createChild(member) };
}

/** `lessons` maps each title to the due date of its one item, or to null for no item. */
export async function createUnit(member, child, lessons, overrides = {}) {
  const fields = { childId: child.id, title: 'Fables', subject: 'portuguese', ...overrides };
  const unit = await member.request('PUT', `/units/${randomUUID()}`, fields);
  for (const [order, [title, dueDate]] of Object.entries(lessons).entries()) {
    const lessonId = randomUUID();
    await member.request('PUT', `/lessons/${lessonId}`, { unitId: unit.id, title, order });
    if (dueDate === null) continue;
    const item = { childId: child.id, lessonId, step: 'reading', dueDate };
    await member.request('PUT', `/plan-items/${randomUUID()}`, item);
  }
  return unit;
}

export async function listDueDates(member) {
  const { items } = await member.request('GET', '/plan-items?limit=100');
  return items.map((item) => item.dueDate).sort();
}

export async function openAppAtFixedTime(page, member) {
  await page.clock.setFixedTime(NOW);
  await openApp(page, member);
}

export async function openPlan(page, member) {
  await openAppAtFixedTime(page, member);
  await openTab(page, 'Plan');
}

export function getPlanItem(scope, title) {
  return scope.getByTestId('plan-item').filter({ hasText: title, visible: true });
}

export function pressRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** Counts the page's pointer presses from now on, and returns the function that reads the count. */
export async function startCountingTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

export async function findCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Holds the mouse on `item` until it lifts, then moves to `point` without releasing. */
export async function dragItem(page, item, point) {
  const start = await findCenter(item);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await expect(page.getByTestId('dragged-item')).toBeVisible();
  await page.mouse.move(point.x, point.y, { steps: 8 });
}
