import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { printer } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../../dev/testing/expoImageManipulator'),
);

function writeCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

beforeEach(() => {
  Print.printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeCacheFile('random.pdf', html).uri,
    numberOfPages: 1,
  }));
});

test('a document is printed on A4 with margins for iOS', async () => {
  await printer.createPdf('<p>One</p>', 'ana/exports/bento.pdf');

  expect(Print.printToFileAsync).toHaveBeenCalledWith({
    html: '<p>One</p>',
    width: 595,
    height: 842,
    margins: { top: 44, right: 44, bottom: 44, left: 44 },
    textZoom: 100,
  });
});

test('the file takes the given name, and replaces an earlier export', async () => {
  await printer.createPdf('first', 'ana/exports/bento.pdf');

  const uri = await printer.createPdf('second', 'ana/exports/bento.pdf');

  expect(uri).toMatch(/\/ana\/exports\/bento\.pdf$/);
  expect(await new File(uri).text()).toBe('second');
});

test('a print that never ends fails after the timeout', async () => {
  jest.useFakeTimers();
  Print.printToFileAsync.mockReturnValue(new Promise(() => {}));

  const result = printer.createPdf('', 'ana/exports/bento.pdf').catch((error) => error);
  await jest.advanceTimersByTimeAsync(180_000);

  expect((await result).code).toBe('pdf_failed');
  jest.useRealTimers();
});

test('a thumbnail is a small JPEG in Base64', async () => {
  const base64 = await printer.createThumbnail('file:///cache/photo.jpg');

  expect(JSON.parse(atob(base64))).toEqual({
    width: 225,
    height: 300,
    format: 'jpeg',
    compress: 0.6,
  });
});

test("a font is read from the asset's local copy", async () => {
  const localUri = writeCacheFile('font.ttf', 'glyphs').uri;
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri }) });

  expect(atob(await printer.readFont(1))).toBe('glyphs');
});

test('sharing declares the PDF type to both platforms', async () => {
  await printer.sharePdf('file:///cache/bento.pdf', 'Learning record');

  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/bento.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Learning record',
  });
});
