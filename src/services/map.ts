import type { ComponentType } from 'react';
import type { GeoPoint } from '../generated/api';

export interface MapArea {
  id: string;
  name: string;
  geo: GeoPoint;
  areaRadiusKm: number;
}

export interface AreaMapProps {
  center: GeoPoint;
  /** The distance from `center` to the nearest edge of the map. */
  viewRadiusKm: number;
  areas: MapArea[];
  selectedId?: string | null;
  onSelect?: (areaId: string) => void;
  onPressPosition?: (position: GeoPoint) => void;
}

/** Draws each area as a circle, to scale, and fills its parent. */
export type AreaMapComponent = ComponentType<AreaMapProps>;
