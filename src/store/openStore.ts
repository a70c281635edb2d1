import { configureStore, type Middleware, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, persistStore, REHYDRATE, type Persistor } from 'redux-persist';
import { baseApi, type ThunkExtra } from '../api/baseApi';
import { CodedError } from '../domain/failures';
import type { KeyValueStorage } from '../services/storage';
import { createRootReducer, type Persist } from './rootReducer';

/** Raise it, with a redux-persist migration, when the shape of a persisted slice changes. */
const STORAGE_FORMAT_VERSION = 1;

function createStore(persist: Persist, extra: ThunkExtra, middleware: Middleware) {
  return configureStore({
    reducer: createRootReducer(persist),
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk the whole snapshot on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(middleware, baseApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;

export interface PersistentStore {
  store: AppStore;
  /** Resolves when pending writes end, and rejects if the slice named `sliceName` is not on disk. */
  flushSlice(sliceName: string): Promise<void>;
  /** Finishes pending writes, and stops writing. */
  close(): Promise<void>;
  removeSessionData(): Promise<void>;
}

/** Opens one account's store. Rejects, having written nothing, if stored data cannot be read. */
export async function openStore(
  accountId: string,
  storage: KeyValueStorage,
  extra: ThunkExtra,
): Promise<PersistentStore> {
  let isWritable = false;
  let readError: unknown;
  const writeErrors = new Map<string, unknown>();
  const sessionKeys: string[] = [];

  const persist: Persist = ({ name, reducer }, scope) => {
    const key = scope === 'device' ? name : `${accountId}/${name}`;
    if (scope === 'session') sessionKeys.push(key);
    const config = {
      key,
      keyPrefix: '',
      version: STORAGE_FORMAT_VERSION,
      // After a read that fails or times out, redux-persist writes the initial state over the
      // stored one. So reads never time out, and nothing is written until all have succeeded.
      timeout: 0,
      storage: {
        getItem: (itemKey: string) => storage.getItem(itemKey),
        removeItem: (itemKey: string) => storage.removeItem(itemKey),
        async setItem(itemKey: string, value: string) {
          if (!isWritable) return;
          await storage.setItem(itemKey, value);
          writeErrors.delete(name);
        },
      },
      writeFailHandler: (error: Error) => writeErrors.set(name, error),
    };
    return persistReducer(config, reducer) as Reducer;
  };

  const detectReadError: Middleware = () => (next) => (action) => {
    const { type, err } = action as { type: string; err?: unknown };
    if (type === REHYDRATE && err) readError = err;
    return next(action);
  };

  const store = createStore(persist, extra, detectReadError);
  const persistor = await new Promise<Persistor>((resolve) => {
    const created = persistStore(store, null, () => resolve(created));
  });
  if (readError) {
    throw new CodedError('storage_read_failed', 'Cannot read stored state', { cause: readError });
  }
  isWritable = true;

  return {
    store,
    async flushSlice(sliceName) {
      await persistor.flush();
      const cause = writeErrors.get(sliceName);
      if (cause)
        throw new CodedError('storage_write_failed', `Cannot write ${sliceName}`, { cause });
    },
    async close() {
      await persistor.flush();
      isWritable = false;
    },
    async removeSessionData() {
      await Promise.all(sessionKeys.map((key) => storage.removeItem(key)));
    },
  };
}
