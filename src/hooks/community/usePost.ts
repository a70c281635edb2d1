import { useEffect } from 'react';
import { replaceCachedPost, selectListedPost } from '../../api/communityEndpoints';
import { classifyFailure } from '../../api/failures';
import { useGetPostQuery } from '../../generated/api';
import { useAppDispatch, useAppSelector } from '../useStore';

/** One post. A list's copy is shown until it loads, and the lists get its fresh counts. */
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
  return { post: isRemoved ? undefined : (currentData ?? listedPost), error, refetch };
}
