/** Keeps one post's copies equal across its own cache entry and the lists that hold it. */
import type { Post, PostPage } from '../generated/api';
import type { RootState } from '../store/rootReducer';
import { communityApi, toApiState, type AppThunk } from './communityEndpoints';

const { selectCachedArgsForQuery, updateQueryData } = communityApi.util;

/** Applies `update` to the post in its own cache entry and in every list that holds it. */
export function updateCachedPost(id: string, update: (post: Post) => void): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateQueryData('getPost', { id }, update));
    for (const filter of selectCachedArgsForQuery(getState(), 'postPages')) {
      dispatch(
        updateQueryData('postPages', filter, ({ pages }) => {
          const post = findPost(pages, id);
          if (post) update(post);
        }),
      );
    }
  };
}

/** Takes posts out of every list at once, without waiting for the refetch. */
export function removeListedPosts(isRemoved: (post: Post) => boolean): AppThunk {
  return (dispatch, getState) => {
    for (const filter of selectCachedArgsForQuery(getState(), 'postPages')) {
      dispatch(
        updateQueryData('postPages', filter, ({ pages }) => {
          for (const page of pages) page.items = page.items.filter((post) => !isRemoved(post));
        }),
      );
    }
  };
}

export function replaceCachedPost(post: Post): AppThunk {
  return updateCachedPost(post.id, (cachedPost) => void Object.assign(cachedPost, post));
}

/** Refetches one post and its comments. Refetching the lists would move them under the reader. */
export function refreshPost(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { data } = await dispatch(
      communityApi.endpoints.getPost.initiate({ id }, { forceRefetch: true, subscribe: false }),
    );
    if (data) dispatch(replaceCachedPost(data));
    dispatch(communityApi.util.invalidateTags([{ type: 'thread', id }]));
  };
}

export function selectListedPost(state: RootState, id: string): Post | undefined {
  const pages = selectCachedArgsForQuery(state, 'postPages').flatMap(
    (filter) =>
      communityApi.endpoints.postPages.select(filter)(toApiState(state)).data?.pages ?? [],
  );
  return findPost(pages, id);
}

function findPost(pages: PostPage[], id: string): Post | undefined {
  return pages.flatMap((page) => page.items).find((post) => post.id === id);
}
