/** expo-image-manipulator's context API, for a 3000×4000 photo. A saved file holds its options. */
import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

function createImage(size) {
  return {
    ...size,
    release() {},
    async saveAsync(options) {
      const file = new File(Paths.cache, 'manipulated.jpg');
      file.write(JSON.stringify({ ...size, ...options }));
      return { uri: file.uri, ...size };
    },
  };
}

function createContext(size) {
  return { resize: createContext, renderAsync: async () => createImage(size) };
}

export const ImageManipulator = { manipulate: () => createContext({ width: 3000, height: 4000 }) };
