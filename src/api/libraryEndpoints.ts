import { generatedApi, type LibraryItem } from '../generated/api';
import { loadAllPages } from './baseApi';

export const libraryApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    /** Every page of the member's lessons, because browsing also works offline. */
    loadLibraryCatalog: build.query<LibraryItem[], void>({
      queryFn: (_argument, _api, _options, sendQuery) =>
        loadAllPages<LibraryItem>('/library/items', sendQuery),
      providesTags: ['library'],
    }),
  }),
});

export const { useLoadLibraryCatalogQuery } = libraryApi;
