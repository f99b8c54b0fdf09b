const DEGREES_PER_HALF_TURN = 180;

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns `start` at `ratio` 0 and `end` at 1, and extrapolates outside that range. */
export function interpolateValue(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / DEGREES_PER_HALF_TURN;
}

export function convertToDegrees(radians: number): number {
  return (radians * DEGREES_PER_HALF_TURN) / Math.PI;
}
