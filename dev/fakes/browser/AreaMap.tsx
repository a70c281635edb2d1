import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AreaPin } from '../../../src/components/villas/AreaPin';
import { brandColors } from '../../../src/config/colors';
import { sizes } from '../../../src/config/layout';
import { calculateDegreeSpans } from '../../../src/domain/villas/geo';
import type { GeoPoint } from '../../../src/generated/api';
import { useTheme } from '../../../src/hooks/useTheme';
import type { AreaMapProps } from '../../../src/services/map';

const LIGHT_SCENERY = { land: '#E8EEE4', road: '#FFFFFF', river: '#B9D8F3' };
const DARK_SCENERY = { land: '#18253A', road: '#2B3B57', river: '#1D4470' };

/** Draws the areas to scale over decorative scenery. */
export function AreaMap(props: AreaMapProps) {
  const { center, viewRadiusKm, areas, selectedId, onSelect, onPressPosition } = props;
  const scenery = useTheme().isDark ? DARK_SCENERY : LIGHT_SCENERY;
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const pixelsPerKm = Math.min(width, height) / (2 * viewRadiusKm);
  const degreesPerPixel = calculateDegreeSpans(center, 1 / pixelsPerKm);

  function projectPoint({ lat, lng }: GeoPoint) {
    return {
      cx: width / 2 + (lng - center.lng) / degreesPerPixel.lng,
      cy: height / 2 - (lat - center.lat) / degreesPerPixel.lat,
    };
  }

  function reportPosition(event: React.MouseEvent) {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    onPressPosition?.({
      lat: center.lat - (event.clientY - top - height / 2) * degreesPerPixel.lat,
      lng: center.lng + (event.clientX - left - width / 2) * degreesPerPixel.lng,
    });
  }

  return (
    <View
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, { backgroundColor: scenery.land }]}
    >
      <Svg viewBox="0 0 360 240" preserveAspectRatio="none" style={StyleSheet.absoluteFill}>
        <Path
          d="M-9 184c60-30 90 16 170-6s120-22 210-70"
          stroke={scenery.river}
          strokeWidth={11}
          fill="none"
        />
        <Path
          d="M0 70l360 50M0 140L200 0M86 0l62 240M262 0l-30 240"
          stroke={scenery.road}
          strokeWidth={4}
        />
      </Svg>
      <div data-testid="map" onClick={reportPosition} style={{ position: 'absolute', inset: 0 }}>
        <Svg width={width} height={height}>
          {areas.map(({ id, geo, areaRadiusKm }) => (
            <Circle
              key={id}
              {...projectPoint(geo)}
              r={areaRadiusKm * pixelsPerKm}
              fill={brandColors.mapArea}
            />
          ))}
        </Svg>
      </div>
      {areas.map(({ id, name, geo }) => {
        const { cx, cy } = projectPoint(geo);
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={name}
            onPress={() => onSelect?.(id)}
            style={[styles.pin, { left: cx, top: cy }]}
          >
            <AreaPin isSelected={id === selectedId} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
