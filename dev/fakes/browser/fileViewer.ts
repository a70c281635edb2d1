import type { FileViewer } from '../../../src/services/fileViewer';

export const fileViewer: FileViewer = {
  async openFile({ uri, mediaType }) {
    // The stored blob has no media type of its own, and the browser needs it to show the file.
    const bytes = await (await fetch(uri)).arrayBuffer();
    window.open(URL.createObjectURL(new Blob([bytes], { type: mediaType })));
  },
};
