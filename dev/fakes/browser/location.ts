import type { LocationPermission, LocationService } from '../../../src/services/location';

function readPosition(): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject),
  );
}

/** The browser's geolocation. Store `locationDenied` in localStorage to deny it without a prompt. */
export const location: LocationService = {
  async getPermission() {
    if (localStorage.getItem('locationDenied')) return 'denied';
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  requestPermission: () =>
    readPosition().then<LocationPermission, LocationPermission>(
      () => 'granted',
      () => 'denied',
    ),
  async getPosition() {
    const { coords } = await readPosition();
    return { lat: coords.latitude, lng: coords.longitude };
  },
  openSettings: async () => window.alert('On a phone, this opens the system settings.'),
};
