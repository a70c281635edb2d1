import { v7 as createId } from 'uuid';
import type { SendRequest } from '../api/httpClient';
import { MAX_PHOTO_BYTES, TRANSFER_TIMEOUT_MS } from '../config/limits';
import { CodedError } from '../domain/failures';
import { buildLocalPhotoPath, getLocalFileName, isLocalPhotoPath } from '../domain/photos';
import type { PhotoSize, UploadedMedia } from '../generated/api';
import type { RuntimeServices } from '../services/types';

export type PhotoStore = ReturnType<typeof createPhotoStore>;

/** One account's photos: unsent ones in the document directory, downloaded ones in the cache. */
export function createPhotoStore(
  accountId: string,
  { documentFiles, cacheFiles }: RuntimeServices,
  sendRequest: SendRequest,
) {
  const localDirectory = `${accountId}/unsent-photos`;
  const downloadsInFlight = new Map<string, Promise<string | null>>();

  function getLocalFile(localPath: string): string {
    return `${localDirectory}/${getLocalFileName(localPath)}`;
  }

  function getCacheFile(serverPath: string, size: PhotoSize): string {
    return `${accountId}/photos/${size}-${serverPath}`;
  }

  async function uploadPart(part: Blob): Promise<string> {
    const form = new FormData();
    form.append('file', part);
    const { path } = await sendRequest<UploadedMedia>({
      method: 'POST',
      url: '/media',
      data: form,
      timeout: TRANSFER_TIMEOUT_MS,
    });
    return path;
  }

  async function downloadPhoto(serverPath: string, size: PhotoSize): Promise<string | null> {
    const content = await sendRequest<ArrayBuffer>({
      url: `/media/${encodeURIComponent(serverPath)}`,
      params: { size },
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    await cacheFiles.write(getCacheFile(serverPath, size), new Uint8Array(content));
    return cacheFiles.getUri(getCacheFile(serverPath, size));
  }

  /** The URI of a copy on this phone that is at least `size`, or null. Makes no request. */
  async function findStoredUri(photoPath: string, size: PhotoSize): Promise<string | null> {
    if (isLocalPhotoPath(photoPath)) return documentFiles.getUri(getLocalFile(photoPath));
    const uri = await cacheFiles.getUri(getCacheFile(photoPath, size));
    return uri ?? cacheFiles.getUri(getCacheFile(photoPath, 'full'));
  }

  return {
    findStoredUri,

    /** Like `findStoredUri`, but downloads an upload that is not on this phone. */
    async loadUri(photoPath: string, size: PhotoSize): Promise<string | null> {
      const storedUri = await findStoredUri(photoPath, size);
      if (storedUri !== null || isLocalPhotoPath(photoPath)) return storedUri;
      const key = getCacheFile(photoPath, size);
      const download =
        downloadsInFlight.get(key) ??
        downloadPhoto(photoPath, size).finally(() => downloadsInFlight.delete(key));
      downloadsInFlight.set(key, download);
      return download;
    },

    /** Stores a picked photo, and resolves to its local `photoPath`. */
    async addLocalPhoto(jpegBytes: Uint8Array): Promise<string> {
      if (jpegBytes.length > MAX_PHOTO_BYTES) {
        throw new CodedError('file_too_large', `Photo has ${jpegBytes.length} bytes`);
      }
      const localPath = buildLocalPhotoPath(`${createId()}.jpg`);
      await documentFiles.write(getLocalFile(localPath), jpegBytes);
      return localPath;
    },

    /** Resolves to the server's path. The photo is cached under it, so it still shows offline. */
    async uploadLocalPhoto(localPath: string): Promise<string> {
      const part = await documentFiles.getUploadPart(getLocalFile(localPath));
      if (!part) throw new CodedError('photo_missing', `No file for ${localPath}`);
      const serverPath = await uploadPart(part);
      const bytes = await documentFiles.read(getLocalFile(localPath));
      if (bytes) await cacheFiles.write(getCacheFile(serverPath, 'full'), bytes);
      return serverPath;
    },

    /** Uploads the best cached copy of a photo that the server lost. Null if there is none. */
    async uploadCachedPhoto(serverPath: string): Promise<string | null> {
      const part =
        (await cacheFiles.getUploadPart(getCacheFile(serverPath, 'full'))) ??
        (await cacheFiles.getUploadPart(getCacheFile(serverPath, 'thumbnail')));
      return part && uploadPart(part);
    },

    async listLocalPaths(): Promise<string[]> {
      return (await documentFiles.listFileNames(localDirectory)).map(buildLocalPhotoPath);
    },

    removeLocalPhoto: (localPath: string) => documentFiles.removeFile(getLocalFile(localPath)),
  };
}
