export interface PixelSize {
  width: number;
  height: number;
}

const LOCAL_PREFIX = 'local:';

/** Scales `size` down, never up, so that its longer side is at most `maxSide`. */
export function fitWithinSide({ width, height }: PixelSize, maxSide: number): PixelSize {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** A `photoPath` that names a file on this phone rather than an upload. */
export function buildLocalPhotoPath(fileName: string): string {
  return LOCAL_PREFIX + fileName;
}

export function isLocalPhotoPath(photoPath: string): boolean {
  return photoPath.startsWith(LOCAL_PREFIX);
}

export function getLocalFileName(localPhotoPath: string): string {
  return localPhotoPath.slice(LOCAL_PREFIX.length);
}
