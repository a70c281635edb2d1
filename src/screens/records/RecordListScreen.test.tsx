import { screen } from '@testing-library/react-native';
import { createFamilyApp, deleteElsewhere } from '../../../dev/testing/family';
import { buildRecordFields } from '../../../dev/testing/fields';
import { pressControl, renderApp, typeText } from '../../../dev/testing/renderApp';

async function openListFilteredByClara() {
  const app = await createFamilyApp({ hasSibling: true });
  const { syncServer } = app.api;
  const recordId = syncServer.addEntity(
    'records',
    buildRecordFields(app.siblingId, { title: 'Cursive loops', date: '2027-03-09' }),
  );
  syncServer.addEntity('records', buildRecordFields(app.childId));
  renderApp(app);
  await pressControl('All children');
  await pressControl(/Clara/, 'radio');
  return { ...app, recordId };
}

test('a new record starts with the child that the list is filtered by', async () => {
  await openListFilteredByClara();

  await pressControl('New record');

  expect(await screen.findByRole('checkbox', { name: 'Clara' })).toBeChecked();
});

test('the export opens on the child that the list is filtered by', async () => {
  await openListFilteredByClara();

  await pressControl('Export PDF');

  expect(await screen.findByTestId('export-entry')).toHaveTextContent(/Cursive loops/);
});

test('the filter by a child ends when the child and its records are deleted', async () => {
  const app = await openListFilteredByClara();

  await deleteElsewhere(app, 'records', app.recordId);
  await deleteElsewhere(app, 'children', app.siblingId);

  expect(await screen.findByTestId('record-card')).toHaveTextContent(/The beans sprouted/);
});

test('no floating button covers Clear filters', async () => {
  await openListFilteredByClara();

  await typeText('Search records', 'volcano');

  expect(screen.getByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New record' })).toBeNull();
});
