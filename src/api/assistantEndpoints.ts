import { ASSISTANT_TIMEOUT_MS } from '../domain/assistant/limits';
import {
  generatedApi,
  type AssistantHistoryPage,
  type AssistantMode,
  type AssistantReply,
  type AssistantRequest,
} from '../generated/api';
import { CURSOR_PAGING } from './baseApi';

const historyApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    assistantHistory: build.infiniteQuery<AssistantHistoryPage, AssistantMode, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: mode, pageParam: cursor }) => ({
        url: '/assistant/history',
        params: { mode, cursor },
      }),
      providesTags: ['assistant'],
    }),
  }),
});

export const assistantApi = historyApi.injectEndpoints({
  endpoints: (build) => ({
    sendAssistantRequest: build.mutation<AssistantReply, AssistantRequest>({
      query: (body) => ({ url: '/assistant', method: 'POST', body, timeout: ASSISTANT_TIMEOUT_MS }),
      async onQueryStarted({ mode }, { dispatch, getState, queryFulfilled }) {
        // The screen shows a failure, from the mutation's state.
        const reply = (await queryFulfilled.catch(() => null))?.data;
        if (!reply) return;
        const history = historyApi.endpoints.assistantHistory.select(mode)(getState());
        dispatch(
          historyApi.util.updateQueryData('assistantHistory', mode, ({ pages: [newestPage] }) => {
            const isListed = newestPage?.items.some((item) => item.messageId === reply.messageId);
            if (!isListed) newestPage?.items.unshift(reply);
          }),
        );
        // A history that failed to load, or is still loading, may lack this reply.
        if (!history.isSuccess) dispatch(historyApi.util.invalidateTags(['assistant']));
      },
    }),
  }),
});

export const { useAssistantHistoryInfiniteQuery, useSendAssistantRequestMutation } = assistantApi;
