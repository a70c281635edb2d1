import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/ui/Dialog';
import { useToast } from '../../components/ui/Toast';
import { fontSources } from '../../config/fonts';
import { buildFileName, listPhotoPaths, type Book } from '../../domain/pdfExport/book';
import { buildBookHtml } from '../../domain/pdfExport/html';
import { useDateFormatter } from '../useDateFormatter';
import { useRuntime, useServices } from '../useRuntime';
import { useIsOnline } from '../useStore';
import { loadThumbnails } from './loadThumbnails';

export interface ExportProgress {
  donePhotoCount: number;
  photoCount: number;
}

/** Builds and shares a book. Cancelling, or leaving the screen, shares nothing. */
export function useBookExport() {
  const { t } = useTranslation();
  const { language } = useDateFormatter();
  const dialog = useDialog();
  const toast = useToast();
  const { accountId, photos } = useRuntime();
  const { printer } = useServices();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves to the file's URI, or to null if the user stops it. */
  async function createPdf(book: Book, announcedMissingCount: number, signal: AbortSignal) {
    const photoPaths = listPhotoPaths(book);
    function onProgress(donePhotoCount: number) {
      if (!signal.aborted) setProgress({ donePhotoCount, photoCount: photoPaths.length });
    }

    onProgress(0);
    const [thumbnails, regular, semibold] = await Promise.all([
      loadThumbnails(photoPaths, { photos, printer, isOnline, signal, onProgress }),
      printer.readFont(fontSources.Lexend_400Regular),
      printer.readFont(fontSources.Lexend_600SemiBold),
    ]);
    if (signal.aborted) return null;

    const count = photoPaths.length - thumbnails.size;
    const isAccepted =
      count <= announcedMissingCount ||
      (await dialog.confirm({
        title: t('pdfExport.missingPhotos.title'),
        message: t('pdfExport.missingPhotos.message', { count }),
        confirmLabel: t('pdfExport.missingPhotos.confirm'),
      }));
    if (!isAccepted) return null;

    const html = buildBookHtml(book, { t, language, thumbnails, fonts: { regular, semibold } });
    // Signing out removes the account's cache directory, and the file with it.
    return printer.createPdf(html, `${accountId}/exports/${buildFileName(book)}`);
  }

  function stopExport(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setProgress(null);
  }

  /** `announcedMissingCount` is how many missing photos the screen has already warned about. */
  async function exportBook(book: Book, announcedMissingCount: number): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      const uri = await createPdf(book, announcedMissingCount, signal);
      if (uri && !signal.aborted) await printer.sharePdf(uri, t('pdfExport.document.title'));
    } catch (error) {
      if (!signal.aborted) toast.showError(error);
    }
    if (!signal.aborted) stopExport();
  }

  return { progress, exportBook, stopExport };
}
