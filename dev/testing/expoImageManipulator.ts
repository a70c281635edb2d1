/** expo-image-manipulator's context API, for a 3000×4000 photo. A saved file holds its options. */
import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

/** The contexts and images that hold a bitmap. */
export const unreleasedObjects = new Set();

function createSharedObject(members) {
  const object = { ...members, release: () => unreleasedObjects.delete(object) };
  unreleasedObjects.add(object);
  return object;
}

function createImage(size) {
  return createSharedObject({
    ...size,
    async saveAsync(options) {
      const file = new File(Paths.cache, 'manipulated.jpg');
      file.write(JSON.stringify({ ...size, ...options }));
      return { uri: file.uri, ...size };
    },
  });
}

function createContext() {
  let size = { width: 3000, height: 4000 };
  const context = createSharedObject({
    resize(nextSize) {
      size = nextSize;
      return context;
    },
    renderAsync: async () => createImage(size),
  });
  return context;
}

export const ImageManipulator = { manipulate: createContext };
