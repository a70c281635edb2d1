import * as Location from 'expo-location';
import { location } from './location';

jest.mock('expo-location');

const POSITION = { coords: { latitude: -23.3, longitude: -51.1 } };

test('a recent position is used without a new fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await location.getPosition()).toEqual({ lat: -23.3, lng: -51.1 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('with no recent position, a low-accuracy fix is requested', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);

  await location.getPosition();

  expect(Location.getCurrentPositionAsync.mock.lastCall[0].accuracy).toBe(Location.Accuracy.Low);
});

test("the permission is the library's status", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await location.requestPermission()).toBe('denied');
});
