import { MAX_PHOTO_SIDE_PIXELS, PHOTO_JPEG_QUALITY } from '../../../src/config/limits';
import { CodedError } from '../../../src/domain/failures';
import { fitWithinSide } from '../../../src/domain/photos';
import type { PhotoPicker } from '../../../src/services/photoPicker';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export async function resizeToJpeg(image: Blob, maxSide: number, quality: number): Promise<Blob> {
  const bitmap = await createImageBitmap(image).catch((cause) => {
    throw new CodedError('not_a_jpeg', 'Cannot decode the image', { cause });
  });
  const { width, height } = fitWithinSide(bitmap, maxSide);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

/** Both sources open a file dialog. Store `cameraDenied` in localStorage to deny the camera. */
export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && localStorage.getItem('cameraDenied')) return { status: 'denied' };
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    const jpeg = await resizeToJpeg(file, MAX_PHOTO_SIDE_PIXELS, PHOTO_JPEG_QUALITY);
    return { status: 'picked', jpegBytes: new Uint8Array(await jpeg.arrayBuffer()) };
  },
  recoverInterruptedPick: async () => ({ status: 'cancelled' }),
};
