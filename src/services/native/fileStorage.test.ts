import { File, Paths } from 'expo-file-system';
import { createFileStorage } from './fileStorage';

const storage = createFileStorage(Paths.document);

beforeEach(async () => {
  await storage.removeDirectory('ana');
  await storage.write('ana/photos/a.jpg', new Uint8Array([1, 2]));
});

test('a second write replaces the file and leaves no other', async () => {
  await storage.write('ana/photos/a.jpg', new Uint8Array([3]));

  expect(await storage.read('ana/photos/a.jpg')).toEqual(new Uint8Array([3]));
  expect(await storage.listFileNames('ana/photos')).toEqual(['a.jpg']);
});

test('the later of two concurrent writes is kept', async () => {
  // The native `move` runs on another thread, after the calling code has continued.
  jest.spyOn(File.prototype, 'move').mockImplementation(async function (destination, options) {
    await Promise.resolve();
    this.moveSync(destination, options);
  });

  await Promise.all([
    storage.write('ana/photos/a.jpg', new Uint8Array([3])),
    storage.write('ana/photos/a.jpg', new Uint8Array([4])),
  ]);

  expect(await storage.read('ana/photos/a.jpg')).toEqual(new Uint8Array([4]));
});

test("an upload part is React Native's file descriptor", async () => {
  expect(await storage.getUploadPart('ana/photos/a.jpg')).toEqual({
    uri: expect.stringMatching(/^file:.*\/ana\/photos\/a\.jpg$/),
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('a removed file has no URI', async () => {
  await storage.removeFile('ana/photos/a.jpg');

  expect(await storage.getUri('ana/photos/a.jpg')).toBeNull();
});

test('a missing directory lists no files', async () => {
  expect(await storage.listFileNames('marina')).toEqual([]);
});
