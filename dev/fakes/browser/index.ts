import { createStore, del, get, keys, set } from 'idb-keyval';
import { OptionSheet } from '../../../src/components/ui/OptionSheet';
import type { KeyValueStorage } from '../../../src/services/storage';
import type { Services } from '../../../src/services/types';
import {
  createFileStorage,
  createSnapshotStorage,
  createTokenStorage,
  type Table,
} from '../storage';
import { AreaMap } from './AreaMap';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { fileViewer } from './fileViewer';
import { location } from './location';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { createRealtimeServices } from './realtime';

const keyValueStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

function createIndexedDbTable<Value>(name: string): Table<Value> {
  const store = createStore(name, name);
  return {
    get: (key) => get(key, store),
    set: (key, value) => set(key, value, store),
    delete: (key) => del(key, store),
    keys: () => keys<string>(store),
  };
}

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage: createTokenStorage(keyValueStorage),
    keyValueStorage,
    snapshotStorage: createSnapshotStorage(createIndexedDbTable('snapshot')),
    documentFiles: createFileStorage(createIndexedDbTable('documents'), URL.createObjectURL),
    cacheFiles: createFileStorage(createIndexedDbTable('cache'), URL.createObjectURL),
    connectivity,
    photoPicker,
    printer,
    fileViewer,
    ...createRealtimeServices(apiUrl),
    location,
    setSystemTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    AreaMap,
    DatePicker,
    OptionPicker: OptionSheet,
  };
}
