export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickResult =
  { status: 'picked'; jpegBytes: Uint8Array } | { status: 'cancelled' } | { status: 'denied' };

/** Photos arrive upright, within `MAX_PHOTO_SIDE_PIXELS` and at `PHOTO_JPEG_QUALITY`. */
export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** The photo of a pick that was in progress when Android killed the app. */
  recoverInterruptedPick(): Promise<PhotoPickResult>;
}
