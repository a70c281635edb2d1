import type { AxiosAdapter } from 'axios';
import type { Connectivity } from './connectivity';
import type { FileStorage } from './fileStorage';
import type { FileViewer } from './fileViewer';
import type { LocationService } from './location';
import type { AreaMapComponent } from './map';
import type { PhotoPicker } from './photoPicker';
import type { DatePickerComponent, OptionPickerComponent } from './pickers';
import type { Printer } from './printer';
import type { RealtimeServices } from './realtime';
import type { KeyValueStorage, SnapshotStorage, TokenStorage } from './storage';

/** What the store, the HTTP client and sync need. None of it involves React. */
export interface RuntimeServices {
  apiUrl: string;
  /** Replaces axios's transport. */
  httpAdapter?: AxiosAdapter;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  snapshotStorage: SnapshotStorage;
  /** Files that stay until the app deletes them. */
  documentFiles: FileStorage;
  /** Files that the system may delete at any time. */
  cacheFiles: FileStorage;
  connectivity: Connectivity;
}

/** Everything that an entry point passes to `App`. */
export interface Services extends RuntimeServices, RealtimeServices {
  photoPicker: PhotoPicker;
  printer: Printer;
  fileViewer: FileViewer;
  location: LocationService;
  /** Themes what the system draws for the app: pickers, the map and the navigation bar. */
  setSystemTheme(theme: 'system' | 'light' | 'dark'): void;
  /** Null when the build has no map. */
  AreaMap: AreaMapComponent | null;
  DatePicker: DatePickerComponent;
  OptionPicker: OptionPickerComponent;
}
