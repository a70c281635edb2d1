import { useEffect, useState } from 'react';
import { classifyFailure } from '../../api/failures';
import { libraryApi } from '../../api/libraryEndpoints';
import { logError } from '../../domain/failures';
import type { LessonContent, LibraryItem } from '../../generated/api';
import { markLessonRead } from '../../store/librarySlice';
import { useAppDispatch, useIsOnline } from '../useStore';
import { useLibraryStore } from './useLibraryStore';

/** Shows the stored lesson at once, then fetches it and stores it with its images. */
export function useLessonContent(item: LibraryItem) {
  const libraryStore = useLibraryStore();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [state, setState] = useState<{ content?: LessonContent; error?: unknown }>({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;

    function showContent(content: LessonContent) {
      if (!isCurrent) return;
      setState((shown) =>
        shown.content?.item.version === content.item.version ? shown : { content },
      );
      dispatch(markLessonRead(item.id));
    }

    async function loadContent() {
      const storedContent = await libraryStore.readLesson(item.id).catch(logError);
      if (storedContent) showContent(storedContent);
      try {
        const content = await libraryStore.fetchLesson(item);
        showContent(content);
        libraryStore.saveLesson(content, 'images').catch(logError);
      } catch (error) {
        const isRemoved = classifyFailure(error).status === 404;
        if (isRemoved) dispatch(libraryApi.util.invalidateTags(['library']));
        if (isCurrent) setState((shown) => (shown.content && !isRemoved ? shown : { error }));
      }
    }

    void loadContent();
    return () => {
      isCurrent = false;
    };
  }, [item, libraryStore, dispatch, isOnline, attemptCount]);

  function retry() {
    setState({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, retry };
}
