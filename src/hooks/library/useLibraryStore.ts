import type { Runtime } from '../../runtime/openRuntime';
import { createLibraryStore, type LibraryStore } from '../../sync/libraryStore';
import { useRuntime, useServices } from '../useRuntime';

const storesByRuntime = new WeakMap<Runtime, LibraryStore>();

export function useLibraryStore(): LibraryStore {
  const runtime = useRuntime();
  const { documentFiles } = useServices();
  const libraryStore = storesByRuntime.get(runtime) ?? createLibraryStore(runtime, documentFiles);
  storesByRuntime.set(runtime, libraryStore);
  return libraryStore;
}
