import type { LocationPermission, LocationService } from '../../../src/services/location';

export class MemoryLocation implements LocationService {
  permission: LocationPermission = 'undetermined';
  /** What the user answers to the system's prompt. */
  promptAnswer: LocationPermission = 'granted';
  settingsOpenCount = 0;

  getPermission = async () => this.permission;
  requestPermission = async () => (this.permission = this.promptAnswer);
  getPosition = async () => ({ lat: -8.051234, lng: -34.884321 });
  openSettings = async () => void this.settingsOpenCount++;
}
