import { screen, waitFor } from '@testing-library/react-native';
import { buildLibraryItem, serveCatalog, serveLesson } from '../../../dev/fakes/memory/library';
import {
  advanceTime,
  createTestApp,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

const ROOTS = buildLibraryItem('Roots');
const SEEDS = buildLibraryItem('Seeds', { order: 2 });
const CHART = {
  kind: 'attachment',
  reference: 'chart.pdf',
  name: 'chart-0a.pdf',
  title: 'Growth chart',
  mediaType: 'application/pdf',
  byteCount: 2048,
  aspectRatio: null,
};

async function createLibraryApp() {
  const app = await createTestApp();
  serveCatalog(app.api, [ROOTS, SEEDS]);
  serveLesson(app.api, ROOTS, 'Roots **drink** water\nfrom the soil.', [CHART]);
  serveLesson(app.api, SEEDS, 'Seeds sprout.');
  return app;
}

async function openFirstLesson(app) {
  renderApp(app);
  await pressControl('Library', 'tab');
  await pressControl(/(Start|Continue) reading/);
}

async function storeFirstLessonAndQuit(app) {
  await openFirstLesson(app);
  await screen.findByText('Available offline');
  await advanceTime(10);
  await screen.unmountAsync();
}

test('next and previous move through the module', async () => {
  await openFirstLesson(await createLibraryApp());

  await pressControl('Next lesson');
  await screen.findByText('Seeds sprout.');
  await pressControl(/Previous lesson/);

  expect(await screen.findByText('Roots drink water from the soil.')).toBeOnTheScreen();
});

test('an attachment is downloaded and handed to the file viewer', async () => {
  const app = await createLibraryApp();
  await openFirstLesson(app);

  await pressControl(/Growth chart/);

  await waitFor(() =>
    expect(app.services.fileViewer.openedFiles).toMatchObject([
      { uri: expect.stringMatching(/chart-0a\.pdf$/), mediaType: 'application/pdf' },
    ]),
  );
});

test('a stored lesson is replaced by its newer version', async () => {
  const app = await createLibraryApp();
  await storeFirstLessonAndQuit(app);
  serveLesson(app.api, { ...ROOTS, version: '2' }, 'Roots hold the plant.');

  await openFirstLesson(app);

  expect(await screen.findByText('Roots hold the plant.')).toBeOnTheScreen();
});

test('a stored lesson that the server no longer serves is deleted', async () => {
  const app = await createLibraryApp();
  await storeFirstLessonAndQuit(app);
  app.api.failRoute(`GET ${ROOTS.contentPath}`, 404, 'not_found');

  await openFirstLesson(app);

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
  const lessonsDirectory = `${app.api.account.id}/downloads/library/lessons`;
  expect(await app.services.documentFiles.listFileNames(lessonsDirectory)).toEqual([]);
});

test('an interrupted download resumes with the lessons that it lacks', async () => {
  const app = await createLibraryApp();
  app.api.failRoute(`GET ${SEEDS.contentPath}`, 0, 'network');
  renderApp(app);
  await pressControl('Library', 'tab');
  await pressControl(/1 module/);
  await pressControl(/^Plants/);
  await pressControl(/Download module/);
  await screen.findByText(/We can’t reach Candeia/);

  serveLesson(app.api, SEEDS, 'Seeds sprout.');
  await pressControl(/Download module/);

  expect(await screen.findByText('Module downloaded')).toBeOnTheScreen();
  expect(app.api.findRequests(`GET ${ROOTS.contentPath}`)).toHaveLength(1);
});

test('a lesson that turns out to be revoked leaves the catalog', async () => {
  const app = await createLibraryApp();
  renderApp(app);
  await pressControl('Library', 'tab');
  await screen.findByText('1 module · 2 lessons');
  serveCatalog(app.api, [SEEDS]);
  app.api.failRoute(`GET ${ROOTS.contentPath}`, 404, 'not_found');

  await pressControl(/Start reading/);
  await screen.findByText('This is no longer available');
  await pressControl('Back');

  expect(await screen.findByText('1 module · 1 lesson')).toBeOnTheScreen();
});
