import { useEffect, useMemo, useState } from 'react';
import { useLoadLibraryCatalogQuery } from '../../api/libraryEndpoints';
import { logError } from '../../domain/failures';
import { groupModules, type LibraryModule } from '../../domain/library/catalog';
import type { LibraryItem } from '../../generated/api';
import { useLibraryStore } from './useLibraryStore';

export interface Catalog {
  /** From the server, or else from the phone. Undefined while neither has loaded. */
  modules: LibraryModule[] | undefined;
  isFetching: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function useCatalog(): Catalog {
  const libraryStore = useLibraryStore();
  const { data: fetchedItems, error, isFetching, refetch } = useLoadLibraryCatalogQuery();
  const [storedItems, setStoredItems] = useState<LibraryItem[] | null>(null);

  useEffect(() => {
    if (fetchedItems) libraryStore.saveCatalog(fetchedItems).catch(logError);
    else libraryStore.readCatalog().then(setStoredItems, logError);
  }, [fetchedItems, libraryStore]);

  const items = fetchedItems ?? storedItems;
  const modules = useMemo(() => (items ? groupModules(items) : undefined), [items]);
  return { modules, isFetching, error, refetch };
}
