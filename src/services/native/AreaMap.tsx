import Constants from 'expo-constants';
import { Fragment } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { AreaPin } from '../../components/villas/AreaPin';
import { brandColors } from '../../config/colors';
import { calculateDegreeSpans } from '../../domain/villas/geo';
import type { GeoPoint } from '../../generated/api';
import type { AreaMapComponent, AreaMapProps } from '../map';

function convertToLatLng({ lat, lng }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

function GoogleAreaMap(props: AreaMapProps) {
  const { center, viewRadiusKm, areas, selectedId, onSelect, onPressPosition } = props;
  const spans = calculateDegreeSpans(center, 2 * viewRadiusKm);
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      region={{ ...convertToLatLng(center), latitudeDelta: spans.lat, longitudeDelta: spans.lng }}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPressPosition?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      style={StyleSheet.absoluteFill}
    >
      {areas.map(({ id, name, geo, areaRadiusKm }) => (
        <Fragment key={id}>
          <Circle
            center={convertToLatLng(geo)}
            radius={areaRadiusKm * 1000}
            fillColor={brandColors.mapArea}
            strokeWidth={0}
          />
          <Marker
            accessibilityLabel={name}
            coordinate={convertToLatLng(geo)}
            anchor={{ x: 0.5, y: 0.5 }}
            onPress={() => onSelect?.(id)}
          >
            <AreaPin isSelected={id === selectedId} />
          </Marker>
        </Fragment>
      ))}
    </MapView>
  );
}

/** Null in a build without a Google Maps key for this platform, where mounting the map crashes. */
export function findAreaMap(): AreaMapComponent | null {
  const platforms: string[] = Constants.expoConfig?.extra?.googleMapsPlatforms ?? [];
  return platforms.includes(Platform.OS) ? GoogleAreaMap : null;
}
