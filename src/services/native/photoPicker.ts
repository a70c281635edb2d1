import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { MAX_PHOTO_SIDE_PIXELS, PHOTO_JPEG_QUALITY } from '../../config/limits';
import { fitWithinSide } from '../../domain/photos';
import type { PhotoPicker, PhotoPickResult } from '../photoPicker';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

/** Writes an upright JPEG that fits `maxSide` to the cache directory. */
export async function resizeToJpeg(uri: string, maxSide: number, quality: number): Promise<File> {
  // The decoded size is used because the picker's can be 0, or precede the EXIF rotation.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const resized = await ImageManipulator.manipulate(original)
    .resize(fitWithinSide(original, maxSide))
    .renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  original.release();
  resized.release();
  return new File(saved.uri);
}

async function convertResult(result: ImagePicker.ImagePickerResult): Promise<PhotoPickResult> {
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };
  const file = await resizeToJpeg(asset.uri, MAX_PHOTO_SIDE_PIXELS, PHOTO_JPEG_QUALITY);
  const jpegBytes = await file.bytes();
  file.delete();
  return { status: 'picked', jpegBytes };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's gallery picker needs no permission.
    if (source === 'gallery') {
      return convertResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    }
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    return convertResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  async recoverInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result === null) return { status: 'cancelled' };
    if ('code' in result) throw new Error(`Interrupted pick failed with code ${result.code}`);
    return convertResult(result);
  },
};
