import { generatedApi, type JoinRequestPage, type SearchVillasApiArg, type VillaSearchPage } from '../generated/api';
import { CURSOR_PAGING } from './baseApi';

/** `regionId` is not sent. It is in the cache key because the server centres on that region. */
type NearbyArguments = Pick<SearchVillasApiArg, 'lat' | 'lng' | 'radius'> & { regionId: string | null };

export const { useNearbyVillasInfiniteQuery, useJoinRequestsInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    nearbyVillas: build.infiniteQuery<VillaSearchPage, NearbyArguments, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { regionId, ...params }, pageParam: cursor }) => ({ url: '/villas', params: { ...params, cursor } }),
      providesTags: ['villas'],
    }),
    joinRequests: build.infiniteQuery<JoinRequestPage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: villaId, pageParam: cursor }) => ({ url: `/villas/${villaId}/join-requests`, params: { cursor } }),
      providesTags: ['villas'],
    }),
  }),
});
