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

export type Cursor = string | null;

/** An infinite query of `url`, whose argument holds its other query parameters. */
export function definePagedList<Tag extends string>(url: string, tag: Tag) {
  return {
    infiniteQueryOptions: CURSOR_PAGING,
    query: ({ queryArg, pageParam }: { queryArg: object | void; pageParam: Cursor }) => ({
      url,
      params: { ...queryArg, cursor: pageParam },
    }),
    providesTags: [tag],
  };
}

/** The items of every page of `url`, as the result of a `queryFn`. */
export async function loadAllPages<Item>(
  url: string,
  send: (query: QueryArguments) => ReturnType<typeof sendQuery>,
) {
  const items: Item[] = [];
  let cursor: Cursor = null;
  do {
    const { data, error } = await send({ url, params: { cursor } });
    if (error) return { error };
    const page = data as { items: Item[]; nextCursor: Cursor };
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { data: items };
}
