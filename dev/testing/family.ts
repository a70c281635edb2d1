import { act } from '@testing-library/react-native';
import { buildChildFields } from './fields';
import { advanceTime, createTestApp } from './renderApp';

/** A signed-in phone whose account has Bento and, with `hasSibling`, Clara. */
export async function createFamilyApp({ hasSibling = false } = {}) {
  const app = await createTestApp();
  const { syncServer } = app.api;
  const childId = syncServer.addEntity('children', buildChildFields());
  const siblingId = hasSibling
    ? syncServer.addEntity('children', buildChildFields({ name: 'Clara' }))
    : null;
  return { ...app, childId, siblingId };
}

/** Deletes an entity as another device would, and lets this phone pull the deletion. */
export async function deleteElsewhere({ api, services }, collection, entityId) {
  api.syncServer.push([{ id: 'deletion', collection, entityId, operation: 'delete' }]);
  await act(async () => services.connectivity.setOnline(false));
  await act(async () => services.connectivity.setOnline(true));
  await advanceTime(10);
}
