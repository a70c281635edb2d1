import { useEffect } from 'react';
import { classifyFailure } from '../../api/failures';
import { removeListedPosts, replaceCachedPost, selectListedPost } from '../../api/postCache';
import { useGetPostQuery } from '../../generated/api';
import { useAppDispatch, useAppSelector } from '../useStore';

/** One post. A list's copy is shown until it loads, and the lists follow what loads. */
export function usePost(id: string) {
  const dispatch = useAppDispatch();
  const { currentData, error, refetch } = useGetPostQuery(
    { id },
    { refetchOnMountOrArgChange: true },
  );
  const listedPost = useAppSelector((state) => selectListedPost(state, id));

  useEffect(() => {
    if (currentData) dispatch(replaceCachedPost(currentData));
  }, [currentData, dispatch]);

  const isRemoved = classifyFailure(error).status === 404;
  useEffect(() => {
    if (isRemoved) dispatch(removeListedPosts((post) => post.id === id));
  }, [dispatch, id, isRemoved]);

  return { post: isRemoved ? undefined : (currentData ?? listedPost), error, refetch };
}
