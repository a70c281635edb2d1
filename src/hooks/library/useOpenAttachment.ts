import type { LessonFile } from '../../generated/api';
import { useAction } from '../useAction';
import { useServices } from '../useRuntime';
import { useLibraryStore } from './useLibraryStore';

export function useOpenAttachment(itemId: string) {
  const libraryStore = useLibraryStore();
  const { fileViewer } = useServices();
  return useAction(async (file: LessonFile) => {
    const uri = await libraryStore.loadFileUri(itemId, file);
    if (uri) await fileViewer.openFile({ uri, title: file.title, mediaType: file.mediaType });
  });
}
