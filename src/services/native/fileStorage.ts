import { Directory, File } from 'expo-file-system';
import type { FileStorage } from '../fileStorage';

export function createFileStorage(root: Directory): FileStorage {
  function findFile(path: string): File | null {
    const file = new File(root, path);
    return file.exists ? file : null;
  }

  return {
    async write(path, bytes) {
      // Written through a rename, so that a killed process leaves no partial file at `path`.
      const partialFile = new File(root, `${path}.partial`);
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(bytes);
      // Synchronous, because a concurrent write to `path` uses the same partial file.
      partialFile.moveSync(new File(root, path), { overwrite: true });
    },
    read: async (path) => findFile(path)?.bytes() ?? null,
    getUri: async (path) => findFile(path)?.uri ?? null,
    async getUploadPart(path) {
      const file = findFile(path);
      // React Native's FormData takes this descriptor where the DOM types declare a Blob.
      return file && ({ uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob);
    },
    async listFileNames(directoryPath) {
      const directory = new Directory(root, directoryPath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async removeFile(path) {
      findFile(path)?.delete();
    },
    async removeDirectory(directoryPath) {
      const directory = new Directory(root, directoryPath);
      if (directory.exists) directory.delete();
    },
  };
}
