import type { GeoPoint } from '../generated/api';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when location is switched off, and may never settle without a signal. */
  getPosition(): Promise<GeoPoint>;
  openSettings(): Promise<void>;
}
