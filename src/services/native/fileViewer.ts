import { shareAsync } from 'expo-sharing';
import type { FileViewer } from '../fileViewer';

/** The system's sheet offers each installed app that can show, print or keep the file. */
export const fileViewer: FileViewer = {
  openFile: ({ uri, title, mediaType }) =>
    shareAsync(uri, { dialogTitle: title, mimeType: mediaType }),
};
