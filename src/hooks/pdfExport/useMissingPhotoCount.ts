import { useEffect, useState } from 'react';
import { logError } from '../../domain/failures';
import { listPhotoPaths, type Book } from '../../domain/pdfExport/book';
import { useRuntime } from '../useRuntime';
import { useIsOnline } from '../useStore';

/** The number of the book's photos that are not on this phone. Online it is 0: they download. */
export function useMissingPhotoCount(book: Book): number {
  const { photos } = useRuntime();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{ book: Book; count: number }>();

  useEffect(() => {
    if (isOnline) return;
    let isCurrent = true;
    Promise.all(listPhotoPaths(book).map((path) => photos.findStoredUri(path, 'thumbnail')))
      .then((uris) => {
        if (isCurrent) setResult({ book, count: uris.filter((uri) => uri === null).length });
      })
      .catch(logError);
    return () => {
      isCurrent = false;
    };
  }, [book, isOnline, photos]);

  return !isOnline && result?.book === book ? result.count : 0;
}
