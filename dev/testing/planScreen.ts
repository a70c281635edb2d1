import { screen } from '@testing-library/react-native';
import { buildChildFields } from './fields';
import { addUnit } from './plan';
import { advanceTime, createTestApp, pressControl, renderApp, typeText } from './renderApp';

export const UNDO_HOLD_MS = 8000;

/** Bento's unit holds `lessons`. With `siblingLessons`, Clara has a unit too. */
export async function openPlan(lessons, siblingLessons?) {
  const app = await createTestApp();
  const { api } = app;
  addUnit(api, api.syncServer.addEntity('children', buildChildFields()), lessons);
  if (siblingLessons) {
    const siblingId = api.syncServer.addEntity('children', buildChildFields({ name: 'Clara' }));
    addUnit(api, siblingId, siblingLessons);
  }
  renderApp(app);
  await pressControl('Plan', 'tab');
  await screen.findByRole('button', { name: 'Plan tools' });
  return app;
}

export async function listSynced({ api }, collection, fieldName?) {
  await advanceTime(UNDO_HOLD_MS);
  const entities = api.syncServer.listEntities(collection);
  return fieldName ? entities.map((entity) => entity[fieldName]) : entities;
}

export async function chooseDate(fieldLabel, date) {
  await pressControl(new RegExp(`^${fieldLabel}:`));
  await typeText('Date picker', date);
}
