import type { GeoPoint } from '../../generated/api';

const KM_PER_LATITUDE_DEGREE = 111.195;

/** Two decimals are about one kilometre. Nothing more precise leaves the phone. */
export function roundPosition({ lat, lng }: GeoPoint): GeoPoint {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

/** The degrees of latitude and of longitude that `distanceKm` spans at `center`. */
export function calculateDegreeSpans(center: GeoPoint, distanceKm: number): GeoPoint {
  const lat = distanceKm / KM_PER_LATITUDE_DEGREE;
  return { lat, lng: lat / Math.cos((center.lat * Math.PI) / 180) };
}
