import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { MAX_PHOTO_SIDE_PIXELS, PHOTO_JPEG_QUALITY } from '../../config/limits';
import { fitWithinSide } from '../../domain/photos';
import type { PhotoPicker, PhotoPickResult } from '../photoPicker';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

/** Writes an upright JPEG that fits `maxSide` to the cache directory. */
export async function resizeToJpeg(uri: string, maxSide: number, quality: number): Promise<File> {
  // A context holds its bitmap without reporting the size, so the garbage collector would leave
  // the bitmaps of a whole PDF export in memory.
  const nativeObjects: { release(): void }[] = [];
  async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
    nativeObjects.push(context);
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return image;
  }

  try {
    // The decoded size is used because the picker's can be 0, or precede the EXIF rotation.
    const original = await renderImage(ImageManipulator.manipulate(uri));
    const size = fitWithinSide(original, maxSide);
    const resized = await renderImage(ImageManipulator.manipulate(original).resize(size));
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return new File(saved.uri);
  } finally {
    nativeObjects.forEach((object) => object.release());
  }
}

async function convertResult(result: ImagePicker.ImagePickerResult): Promise<PhotoPickResult> {
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };
  try {
    const file = await resizeToJpeg(asset.uri, MAX_PHOTO_SIDE_PIXELS, PHOTO_JPEG_QUALITY);
    const jpegBytes = await file.bytes();
    file.delete();
    return { status: 'picked', jpegBytes };
  } finally {
    // The picker's full-size copy is outside the account's cache, which a sign-out deletes.
    const pickerCopy = new File(asset.uri);
    if (pickerCopy.exists) pickerCopy.delete();
  }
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
