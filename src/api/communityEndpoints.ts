import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import {
  generatedApi,
  type CommentPage,
  type ConversationPage,
  type ListPostsApiArg,
  type MemberPage,
  type MessagePage,
  type NotificationPage,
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
      updateAccount: {
        invalidatesTags: (_account, _error, { accountUpdate }) =>
          'displayName' in accountUpdate ? ['accounts', 'community', 'villas'] : ['accounts'],
      },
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

type ApiState = Parameters<ReturnType<typeof communityApi.endpoints.postPages.select>>[0];

/** The store is typed from `baseApi`, before any endpoint or tag is injected. */
export function toApiState(state: RootState): ApiState {
  return state as unknown as ApiState;
}
