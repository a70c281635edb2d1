/** Turns HTML into a PDF. The HTML must embed its fonts and images: iOS loads no local file. */
export interface Printer {
  /** The bundled font `assetId` in Base64. */
  readFont(assetId: number): Promise<string>;
  /** The photo at `uri` as an upright JPEG in Base64, within `THUMBNAIL_SIDE_PIXELS`. */
  createThumbnail(uri: string): Promise<string>;
  /** Writes an A4 document to `cachePath`, under the cache directory, and resolves to its URI. */
  createPdf(html: string, cachePath: string): Promise<string>;
  /** Opens the system's sheet for sharing or saving the file. */
  sharePdf(uri: string, title: string): Promise<void>;
}
