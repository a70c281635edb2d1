import { generatedApi, type LibraryItem, type LibraryItemPage } from '../generated/api';

export const libraryApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    /** Every page of the member's lessons, because browsing also works offline. */
    loadLibraryCatalog: build.query<LibraryItem[], void>({
      async queryFn(_argument, _api, _options, sendQuery) {
        const items: LibraryItem[] = [];
        let cursor: string | null = null;
        do {
          const { data, error } = await sendQuery({ url: '/library/items', params: { cursor } });
          if (error) return { error };
          const page = data as LibraryItemPage;
          items.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        return { data: items };
      },
    }),
  }),
});

export const { useLoadLibraryCatalogQuery } = libraryApi;
