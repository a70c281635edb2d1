import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { Appearance } from 'react-native';
import type { Services } from '../types';
import { findAreaMap } from './AreaMap';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { createFileStorage } from './fileStorage';
import { fileViewer } from './fileViewer';
import { location } from './location';
import { OptionPicker } from './OptionPicker';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { createRealtimeServices } from './realtime';
import { createSnapshotStorage } from './snapshotStorage';
import { tokenStorage } from './tokenStorage';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage,
    keyValueStorage: AsyncStorage,
    snapshotStorage: createSnapshotStorage(),
    documentFiles: createFileStorage(Paths.document),
    cacheFiles: createFileStorage(Paths.cache),
    connectivity: createConnectivity(apiUrl),
    photoPicker,
    printer,
    fileViewer,
    ...createRealtimeServices(apiUrl),
    location,
    setSystemTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    AreaMap: findAreaMap(),
    DatePicker,
    OptionPicker,
  };
}
