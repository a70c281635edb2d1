import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { findAreaMap } from './AreaMap';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));
jest.mock('../../components/villas/AreaPin', () => ({ AreaPin: 'AreaPin' }));

const AREA = { id: 'ipe', name: 'Villa Ipê', geo: { lat: -23.3, lng: -51.2 }, areaRadiusKm: 3 };

function renderMap(onSelect) {
  Constants.expoConfig.extra = { googleMapsPlatforms: ['ios'] };
  const AreaMap = findAreaMap();
  render(<AreaMap center={AREA.geo} viewRadiusKm={10} areas={[AREA]} onSelect={onSelect} />);
}

test('there is no map without a key for this platform', () => {
  Constants.expoConfig.extra = { googleMapsPlatforms: ['android'] };

  expect(findAreaMap()).toBeNull();
});

test('an area is a circle whose radius is in metres', () => {
  renderMap();

  expect(screen.UNSAFE_getByType('Circle').props).toMatchObject({
    center: { latitude: -23.3, longitude: -51.2 },
    radius: 3000,
  });
});

test('pressing a marker selects its area', () => {
  const onSelect = jest.fn();
  renderMap(onSelect);

  fireEvent.press(screen.getByLabelText('Villa Ipê'));

  expect(onSelect).toHaveBeenCalledWith('ipe');
});
