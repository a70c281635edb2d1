import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { CodedError } from '../../domain/failures';
import {
  PAGE_MARGIN_POINTS as margin,
  PAGE_SIZE,
  THUMBNAIL_JPEG_QUALITY,
  THUMBNAIL_SIDE_PIXELS,
} from '../../domain/pdfExport/layout';
import type { Printer } from '../printer';
import { resizeToJpeg } from './photoPicker';

const PRINT_TIMEOUT_MS = 180_000;

/** expo-print never settles if the system ends its web view, as it may under memory pressure. */
function printWithTimeout(html: string): Promise<Print.FilePrintResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No PDF after ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    // Only iOS reads `margins`. Android reads the document's @page rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    Print.printToFileAsync({ html, ...PAGE_SIZE, margins, textZoom: 100 })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const printer: Printer = {
  async readFont(assetId) {
    const asset = await Asset.fromModule(assetId).downloadAsync();
    return new File(asset.localUri ?? asset.uri).base64();
  },

  async createThumbnail(uri) {
    const file = await resizeToJpeg(uri, THUMBNAIL_SIDE_PIXELS, THUMBNAIL_JPEG_QUALITY);
    const base64 = await file.base64();
    file.delete();
    return base64;
  },

  async createPdf(html, cachePath) {
    const { uri } = await printWithTimeout(html).catch((cause: unknown) => {
      throw new CodedError('pdf_failed', `Cannot print ${html.length} characters`, { cause });
    });
    // The printed file has a random name, which the recipient would see.
    const destination = new File(Paths.cache, cachePath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },

  sharePdf(uri, dialogTitle) {
    return Sharing.shareAsync(uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle,
    });
  },
};
