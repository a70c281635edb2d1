import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import {
  generatedApi,
  type CommentPage,
  type ConversationPage,
  type ListPostsApiArg,
  type MemberPage,
  type MessagePage,
  type NotificationPage,
  type Post,
  type PostPage,
} from '../generated/api';
import type { RootState } from '../store/rootReducer';
import { CURSOR_PAGING, type Cursor } from './baseApi';

export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
export type PostFilter = Pick<ListPostsApiArg, 'groupId' | 'authorId' | 'query'>;

const THREAD_PAGE_SIZE = 50;
const BLOCK_TAGS = ['community', 'messaging', 'messages', 'moderation', 'notifications'] as const;

export const communityApi = generatedApi
  .enhanceEndpoints({
    // The generated `community` tag is too wide: a like would refetch every loaded page.
    addTagTypes: ['posts', 'thread', 'groups', 'messages', 'notificationPages'],
    endpoints: {
      getPost: { providesTags: (_post, _error, { id }) => ['community', { type: 'thread', id }] },
      listGroups: { providesTags: ['groups'] },
      createPost: { invalidatesTags: (post) => (post ? ['posts', 'groups', 'achievements'] : []) },
      deletePost: { invalidatesTags: ['posts', 'notifications'] },
      likePost: { invalidatesTags: [] },
      unlikePost: { invalidatesTags: [] },
      createComment: { invalidatesTags: (_comment, _error, { id }) => [{ type: 'thread', id }] },
      deleteComment: { invalidatesTags: ['thread'] },
      markAnswerHelpful: { invalidatesTags: ['thread'] },
      unmarkAnswerHelpful: { invalidatesTags: ['thread'] },
      joinGroup: { invalidatesTags: ['groups'] },
      leaveGroup: { invalidatesTags: ['groups'] },
      markConversationRead: { invalidatesTags: ['messaging', 'notifications'] },
      createReport: { invalidatesTags: ['posts'] },
      blockMember: { invalidatesTags: BLOCK_TAGS },
      unblockMember: { invalidatesTags: BLOCK_TAGS },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      postPages: build.infiniteQuery<PostPage, PostFilter, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: '/posts',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ['community', 'posts'],
      }),
      commentPages: build.infiniteQuery<CommentPage, string, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: postId, pageParam }) => ({
          url: `/posts/${postId}/comments`,
          params: { cursor: pageParam, limit: THREAD_PAGE_SIZE },
        }),
        providesTags: (_pages, _error, id) => ['community', { type: 'thread', id }],
      }),
      conversationPages: build.infiniteQuery<ConversationPage, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/conversations', params: { cursor: pageParam } }),
        providesTags: ['messaging'],
      }),
      messagePages: build.infiniteQuery<MessagePage, string, Cursor>({
        infiniteQueryOptions: { ...CURSOR_PAGING, refetchCachedPages: false },
        query: ({ queryArg: conversationId, pageParam }) => ({
          url: `/conversations/${conversationId}/messages`,
          params: { cursor: pageParam, limit: THREAD_PAGE_SIZE },
        }),
        providesTags: (_pages, _error, id) => [{ type: 'messages', id }],
      }),
      notificationPages: build.infiniteQuery<NotificationPage, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
        providesTags: ['notifications', 'notificationPages'],
      }),
      blockedMemberPages: build.infiniteQuery<MemberPage, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/me/blocks', params: { cursor: pageParam } }),
        providesTags: ['moderation'],
      }),
    }),
  });

export const {
  usePostPagesInfiniteQuery,
  useCommentPagesInfiniteQuery,
  useConversationPagesInfiniteQuery,
  useMessagePagesInfiniteQuery,
  useNotificationPagesInfiniteQuery,
  useBlockedMemberPagesInfiniteQuery,
} = communityApi;

const { selectCachedArgsForQuery, updateQueryData } = communityApi.util;

type ApiState = Parameters<ReturnType<typeof communityApi.endpoints.postPages.select>>[0];

/** The store is typed from `baseApi`, before any endpoint or tag is injected. */
export function toApiState(state: RootState): ApiState {
  return state as unknown as ApiState;
}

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
