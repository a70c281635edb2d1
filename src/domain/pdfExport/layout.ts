/** A4 in points, of which there are 72 to an inch. */
export const PAGE_SIZE = { width: 595, height: 842 };
export const PAGE_MARGIN_POINTS = 44;

/** Small enough that 500 photos, which the phone holds in memory as text, stay under 15 MB. */
export const THUMBNAIL_SIDE_PIXELS = 300;
export const THUMBNAIL_JPEG_QUALITY = 0.6;
