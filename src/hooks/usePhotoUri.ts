import { useEffect, useState } from 'react';
import { logError } from '../domain/failures';
import type { PhotoSize } from '../generated/api';
import { useRuntime } from './useRuntime';
import { useIsOnline } from './useStore';

/** The photo's URI; `undefined` while it loads, and null if it is unavailable. */
export function usePhotoUri(photoPath: string, size: PhotoSize): string | null | undefined {
  const { photos } = useRuntime();
  const isOnline = useIsOnline();
  const [loaded, setLoaded] = useState<{ photoPath: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    async function loadUri(): Promise<string | null> {
      try {
        const uri = await (isOnline ? photos.loadUri : photos.findStoredUri)(photoPath, size);
        if (uri) return uri;
      } catch (error) {
        logError(error);
      }
      return photos.findStoredUri(photoPath, 'thumbnail');
    }
    loadUri()
      .then((uri) => isCurrent && setLoaded({ photoPath, uri }))
      .catch(logError);
    return () => {
      isCurrent = false;
    };
  }, [photos, photoPath, size, isOnline]);

  // A recycled list row must not show its previous photo.
  return loaded?.photoPath === photoPath ? loaded.uri : undefined;
}
