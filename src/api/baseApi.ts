import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { classifyFailure, type Failure } from './failures';
import type { SendRequest } from './httpClient';

interface QueryArguments {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  timeout?: number;
}

export interface ThunkExtra {
  sendRequest: SendRequest;
}

const sendQuery: BaseQueryFn<QueryArguments, unknown, Failure> = async (query, { extra }) => {
  const { body, ...config } = query;
  try {
    return { data: await (extra as ThunkExtra).sendRequest({ ...config, data: body }) };
  } catch (error) {
    return { error: classifyFailure(error) };
  }
};

/** `generated/api.ts` injects the endpoints. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  endpoints: () => ({}),
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
  // Offline screens show the last loaded data, so it is kept for a day.
  keepUnusedDataFor: 24 * 60 * 60,
});

/** `infiniteQueryOptions` for an endpoint that answers `{items, nextCursor}`. */
export const CURSOR_PAGING = {
  initialPageParam: null as string | null,
  getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
};
