import type { ViewedFile } from '../../../src/services/fileViewer';

export function createFileViewer() {
  const openedFiles: ViewedFile[] = [];
  return {
    openedFiles,
    async openFile(file: ViewedFile) {
      openedFiles.push(file);
    },
  };
}
