import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui/Toast';
import type { LibraryModule } from '../../domain/library/catalog';
import { useAction } from '../useAction';
import { useConfirmedAction } from '../useConfirmedAction';
import { useAppSelector } from '../useStore';
import { useLibraryStore } from './useLibraryStore';

/** The lessons of `module` that the phone lacks, holds in part or holds in an older version. */
export function useMissingLessons(module: LibraryModule) {
  const offlineLessons = useAppSelector((state) => state.library.offlineLessons);
  return module.lessons.filter(({ id, version }) => {
    const stored = offlineLessons[id];
    return stored?.version !== version || !stored.hasEveryFile;
  });
}

export function useModuleDownload(module: LibraryModule) {
  const { t } = useTranslation();
  const toast = useToast();
  const runConfirmed = useConfirmedAction();
  const libraryStore = useLibraryStore();
  const missingLessons = useMissingLessons(module);

  const [download, isDownloading] = useAction(async () => {
    for (const item of missingLessons) {
      await libraryStore.saveLesson(await libraryStore.fetchLesson(item), 'allFiles');
    }
    toast.showSuccess(t('library.download.done'));
  });

  function remove() {
    void runConfirmed({
      title: t('library.download.removeTitle'),
      message: t('library.download.removeMessage', { name: module.name }),
      confirmLabel: t('library.download.remove'),
      successMessage: t('library.download.removed'),
      perform: () => Promise.all(module.lessons.map(({ id }) => libraryStore.removeLesson(id))),
    });
  }

  const storedCount = module.lessons.length - missingLessons.length;
  return { storedCount, isComplete: missingLessons.length === 0, isDownloading, download, remove };
}
