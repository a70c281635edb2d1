import { createChild, createMember, getSeedMember } from './api';
import { getField, openTab, pressButton } from './app';

/** A member with two children who owns the whole sample library. */
export async function createLibraryMember(profile = {}) {
  const [member, staff] = await Promise.all([createMember(profile), getSeedMember('staff')]);
  const { items } = await staff.request('GET', '/staff/library-items');
  await setEntitlements(member, items);
  const bento = await createChild(member, { name: 'Bento', stage: 'elementary' });
  const clara = await createChild(member, { name: 'Clara', stage: 'literacy' });
  return { ...member, bento, clara };
}

export async function setEntitlements(member, items) {
  const staff = await getSeedMember('staff');
  const libraryItemIds = items.map(({ id }) => id);
  await staff.request('PUT', `/staff/members/${member.id}/entitlements`, { libraryItemIds });
}

/** Presses the card or row whose label contains `text`. */
export function pressCard(page, text) {
  return page.getByRole('button', { name: text }).first().click();
}

export async function openPlantsModule(page) {
  await openTab(page, 'Library');
  await pressCard(page, /Science 1 module/);
  await pressCard(page, /^Plants/);
}

export async function sendMessage(page, label, text) {
  await getField(page, label).fill(text);
  await pressButton(page, 'Send');
}
