import { Asset } from 'expo-asset';
import {
  THUMBNAIL_JPEG_QUALITY,
  THUMBNAIL_SIDE_PIXELS,
} from '../../../src/domain/pdfExport/layout';
import type { Printer } from '../../../src/services/printer';
import { resizeToJpeg } from './photoPicker';

const FRAME_ID = 'print-frame';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeBase64(blob: Blob): Promise<string> {
  const reader = new FileReader();
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(String(reader.result).replace(/^.*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Sharing opens the browser's print dialog, which can save the document as a PDF. */
export const printer: Printer = {
  readFont: async (assetId) => encodeBase64(await fetchBlob(Asset.fromModule(assetId).uri)),

  async createThumbnail(uri) {
    const photo = await fetchBlob(uri);
    return encodeBase64(await resizeToJpeg(photo, THUMBNAIL_SIDE_PIXELS, THUMBNAIL_JPEG_QUALITY));
  },

  createPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),

  async sharePdf(uri, title) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      title,
      src: uri,
    });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
