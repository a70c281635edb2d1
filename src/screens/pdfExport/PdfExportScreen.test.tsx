import { act, screen, waitFor } from '@testing-library/react-native';
import { buildChildFields, buildRecordFields } from '../../../dev/testing/fields';
import {
  advanceTime,
  createTestApp,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { CodedError } from '../../domain/failures';

async function openExport(recordOverrides, { isOnline = true, cachedPaths = [] } = {}) {
  const app = await createTestApp();
  const { api, services } = app;
  const childId = api.syncServer.addEntity('children', buildChildFields());
  for (const overrides of recordOverrides) {
    api.syncServer.addEntity('records', buildRecordFields(childId, overrides));
  }
  for (const path of cachedPaths) {
    await services.cacheFiles.write(
      `${api.account.id}/photos/thumbnail-${path}`,
      new Uint8Array(1),
    );
  }
  renderApp(app);
  await screen.findByRole('button', { name: 'Export PDF' });
  await act(async () => services.connectivity.setOnline(isOnline));
  await pressControl('Export PDF');
  return services.printer;
}

function countMatches(html, pattern) {
  return html.match(pattern)?.length ?? 0;
}

describe('501 records offline, with 150 of their 200 photos on the phone', () => {
  const paths = Array.from({ length: 200 }, (_, index) => `${index}.jpg`);
  const records = Array.from({ length: 501 }, (_, index) => ({
    title: `Record ${index}`,
    photoPath: paths[index] ?? null,
  }));
  const options = { isOnline: false, cachedPaths: paths.slice(0, 150) };

  test('the screen counts the missing photos before sharing', async () => {
    const printer = await openExport(records, options);

    expect(await screen.findByText(/^50 photos are not on this phone/)).toBeOnTheScreen();
    expect(printer.sharedDocuments).toEqual([]);
  });

  test('two parts hold each record once, with placeholders', async () => {
    const printer = await openExport(records, options);
    await screen.findByText(/^50 photos/);

    await pressControl('Share or save part 1');
    await waitFor(() => expect(printer.sharedDocuments).toHaveLength(1));
    await pressControl('Part 2 of 2', 'radio');
    await pressControl('Share or save part 2');
    await waitFor(() => expect(printer.sharedDocuments).toHaveLength(2));

    const html = printer.sharedDocuments.map((document) => document.html).join();
    expect(html.match(/Record \d+/g)).toEqual(records.map(({ title }) => title));
    expect(countMatches(html, /<img/g)).toBe(150);
    expect(countMatches(html, /Photo not available/g)).toBe(50);
  });
});

test('a photo that fails to download is announced before sharing', async () => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
  const printer = await openExport([{ photoPath: 'lost.jpg' }]);

  await pressControl('Share or save PDF');

  expect(await screen.findByText('Share without every photo?')).toBeOnTheScreen();
  expect(printer.htmlByUri.size).toBe(0);
  consoleWarn.mockRestore();
});

test('cancelling while photos are prepared makes no file', async () => {
  const printer = await openExport([{ photoPath: 'a.jpg' }], { cachedPaths: ['a.jpg'] });
  let finishThumbnail;
  printer.createThumbnail = () => new Promise((resolve) => (finishThumbnail = resolve));
  await pressControl('Share or save PDF');
  await screen.findByText('Preparing photos, 0 of 1');

  await pressControl('Cancel');
  finishThumbnail('SlBFRw==');
  await advanceTime(100);

  expect(screen.queryByText(/Preparing photos/)).toBeNull();
  expect(printer.htmlByUri.size).toBe(0);
});

test('cancelling while pages are laid out shares nothing', async () => {
  const printer = await openExport([{}]);
  let finishPdf;
  printer.createPdf = () => new Promise((resolve) => (finishPdf = resolve));
  await pressControl('Share or save PDF');
  await screen.findByText('Laying out the pages');

  await pressControl('Cancel');
  finishPdf('file:///cache/book.pdf');
  await advanceTime(100);

  expect(printer.sharedDocuments).toEqual([]);
});

test('a failed print says what to try', async () => {
  const printer = await openExport([{}]);
  printer.createPdf = () => Promise.reject(new CodedError('pdf_failed', 'Out of memory'));

  await pressControl('Share or save PDF');

  expect(await screen.findByText(/choose a shorter period/)).toBeOnTheScreen();
});

test('an empty school year offers the year of the latest record', async () => {
  await openExport([{ date: '2026-11-03' }]);

  await pressControl('Show school year 2026');

  expect(await screen.findByText('Preview · 1 record')).toBeOnTheScreen();
});
