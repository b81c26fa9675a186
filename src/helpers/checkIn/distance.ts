import { t } from '@/i18n';
import type { Coordinates } from '@/types/device';

/** The server uses the same radius, so both agree on who is inside a geofence. */
const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_KILOMETER = 1000;

/** Returns the haversine distance. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    calculateHaversine(to.latitude - from.latitude) +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      calculateHaversine(to.longitude - from.longitude);
  // Rounding can put antipodal points just above 1, outside the domain of `asin`.
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** `450 m`, `2.4 km` or `713 km` */
export function formatDistance(meters: number): string {
  const wholeMeters = Math.ceil(meters);
  if (wholeMeters < METERS_PER_KILOMETER) return t('checkIn.meters', { value: wholeMeters });
  const kilometers = meters / METERS_PER_KILOMETER;
  return t('checkIn.kilometers', { value: kilometers.toFixed(kilometers < 10 ? 1 : 0) });
}

function calculateHaversine(degrees: number): number {
  return Math.sin(toRadians(degrees) / 2) ** 2;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
