import { classifyFailure, isRequestRefusal } from '../../api/failures';
import { logError } from '../../domain/failures';
import type { Printer } from '../../services/printer';
import type { PhotoStore } from '../../sync/photoStore';

/** Each one may hold a decoded photo of about 8 MB. */
const CONCURRENT_PHOTO_COUNT = 4;

interface ThumbnailOptions {
  photos: PhotoStore;
  printer: Printer;
  isOnline: boolean;
  signal: AbortSignal;
  onProgress: (doneCount: number) => void;
}

/** Base64 thumbnails by path. A photo that cannot be read or downloaded is left out. */
export async function loadThumbnails(photoPaths: string[], options: ThumbnailOptions) {
  const { photos, printer, signal, onProgress } = options;
  const thumbnails = new Map<string, string>();
  const remainingPaths = [...photoPaths];
  let canDownload = options.isOnline;
  let doneCount = 0;

  async function findUri(photoPath: string): Promise<string | null> {
    if (!canDownload) return photos.findStoredUri(photoPath, 'thumbnail');
    try {
      return await photos.loadUri(photoPath, 'thumbnail');
    } catch (error) {
      // With the server out of reach, each further download would wait for its own timeout.
      if (!isRequestRefusal(classifyFailure(error))) canDownload = false;
      throw error;
    }
  }

  async function processRemainingPaths(): Promise<void> {
    for (
      let path = remainingPaths.shift();
      path && !signal.aborted;
      path = remainingPaths.shift()
    ) {
      try {
        const uri = await findUri(path);
        if (uri) thumbnails.set(path, await printer.createThumbnail(uri));
      } catch (error) {
        logError(error);
      }
      onProgress(++doneCount);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_PHOTO_COUNT }, processRemainingPaths));
  return thumbnails;
}
