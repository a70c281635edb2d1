import {
  generatedApi,
  type JoinRequestPage,
  type SearchVillasApiArg,
  type VillaSearchPage,
} from '../generated/api';
import { CURSOR_PAGING, type Cursor } from './baseApi';

/** `regionId` is not sent. It is in the cache key because the server centres on that region. */
type NearbyArguments = Pick<SearchVillasApiArg, 'lat' | 'lng' | 'radius'> & {
  regionId: string | null;
};

export const { useNearbyVillasInfiniteQuery, useJoinRequestsInfiniteQuery } =
  generatedApi.injectEndpoints({
    endpoints: (build) => ({
      nearbyVillas: build.infiniteQuery<VillaSearchPage, NearbyArguments, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: { regionId, ...params }, pageParam: cursor }) => ({
          url: '/villas',
          params: { ...params, cursor },
        }),
        providesTags: ['villas'],
      }),
      joinRequests: build.infiniteQuery<JoinRequestPage, string, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: villaId, pageParam: cursor }) => ({
          url: `/villas/${villaId}/join-requests`,
          params: { cursor },
        }),
        providesTags: ['villas'],
      }),
    }),
  });
