import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { logError } from '../../domain/failures';
import type { FileViewer, ViewedFile } from '../fileViewer';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** iOS's sheet previews, prints and keeps a file. Android's lists only the apps that receive one. */
function shareFile({ uri, title, mediaType }: ViewedFile): Promise<void> {
  return shareAsync(uri, { dialogTitle: title, mimeType: mediaType });
}

export const fileViewer: FileViewer = {
  async openFile(file) {
    if (Platform.OS !== 'android') return shareFile(file);
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: new File(file.uri).contentUri,
        type: file.mediaType,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } catch (error) {
      // No installed app shows this media type.
      logError(error);
      await shareFile(file);
    }
  },
};
