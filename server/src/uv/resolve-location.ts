import lookUpTimeZone from '@photostructure/tz-lookup';
import type { ListedCity } from '@tonelle/engine/cities/city-list';
import { convertToRadians } from '@tonelle/engine/math/scalar';
import type { Coordinates } from '@tonelle/engine/schemas/uv';

/** Covers the eight 0.1-degree cells around a city. */
const CITY_RADIUS_DEGREES = 0.15;

/** Returns the equirectangular distance in degrees of latitude, the short way around the date line. */
function computeDistance(origin: Coordinates, target: Coordinates): number {
  const longitudeDifference = Math.abs(target.longitude - origin.longitude);
  const longitudeScale = Math.cos(convertToRadians(origin.latitude));
  const eastWestDegrees = Math.min(longitudeDifference, 360 - longitudeDifference) * longitudeScale;
  return Math.hypot(target.latitude - origin.latitude, eastWestDegrees);
}

/**
 * Returns the nearest city's elevation, and the time zone at `coordinates`. Near a city its own zone
 * wins: tz-lookup's borders are lossy, and it gives 20 listed cities a wrong UTC offset.
 */
export function resolveLocation(
  cities: readonly ListedCity[],
  coordinates: Coordinates,
): Pick<ListedCity, 'elevationMeters' | 'timeZone'> {
  const { city, distance } = cities
    .map((candidate) => ({ city: candidate, distance: computeDistance(coordinates, candidate) }))
    .reduce((nearest, next) => (next.distance < nearest.distance ? next : nearest));
  const timeZone =
    distance <= CITY_RADIUS_DEGREES
      ? city.timeZone
      : lookUpTimeZone(coordinates.latitude, coordinates.longitude);
  return { elevationMeters: city.elevationMeters, timeZone };
}
