import { convertToRadians } from '@tonelle/engine/math/scalar';
import { millisecondsInDay } from 'date-fns/constants';
import { getPosition } from 'suncalc';
import { estimateOzone } from './ozone';

const DAYS_PER_YEAR = 365.25;
const PERIHELION_DAY_OF_YEAR = 3;
const SUN_DISTANCE_AMPLITUDE = 0.034;
const GAIN_PER_METER = 0.05 / 1000;
/** The index is defined as 40 times the erythemal irradiance in W/m². */
const INDEX_PER_IRRADIANCE = 40;

interface UvIndexInput {
  latitude: number;
  longitude: number;
  elevationMeters: number;
  time: Date;
}

/** Returns the clear-sky UV index, unrounded. The numeric coefficients are those of KNMI's TEMIS formula. */
export function computeUvIndex({ latitude, longitude, elevationMeters, time }: UvIndexInput): number {
  const altitudeDegrees = getPosition(time, latitude, longitude).altitude;
  const altitudeSine = Math.sin(convertToRadians(altitudeDegrees));
  if (altitudeSine <= 0) return 0;

  const dayOfYear = 1 + (time.getTime() - Date.UTC(time.getUTCFullYear(), 0, 1)) / millisecondsInDay;
  const ozoneDu = estimateOzone(latitude, (dayOfYear - 1) / DAYS_PER_YEAR);

  const adjustedSine = 0.7245 * altitudeSine + 0.2755;
  const uvaIrradiance = 2.0877 * adjustedSine * Math.exp(-1.0597 / adjustedSine);
  const ozoneFactor = 0.0477 * ((1000 * altitudeSine) / ozoneDu) ** 1.6325 + 5.6499 / ozoneDu + 0.0485;
  const elevationFactor = 1 + GAIN_PER_METER * elevationMeters;
  const orbitAngle = (2 * Math.PI * (dayOfYear - PERIHELION_DAY_OF_YEAR)) / DAYS_PER_YEAR;
  const sunDistanceFactor = 1 + SUN_DISTANCE_AMPLITUDE * Math.cos(orbitAngle);
  return INDEX_PER_IRRADIANCE * uvaIrradiance * ozoneFactor * elevationFactor * sunDistanceFactor;
}
