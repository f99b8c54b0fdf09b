import type { Lab } from '@tonelle/engine/color/color';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the signed angle from the hue of `from` to that of `to`; toward yellow is positive. */
export function computeHueDifferenceDegrees(from: Lab, to: Lab): number {
  return Math.atan2(from.a * to.b - from.b * to.a, from.a * to.a + from.b * to.b) / RADIANS_PER_DEGREE;
}

export function rotateHue({ l, a, b }: Lab, angleDegrees: number): Lab {
  const cos = Math.cos(angleDegrees * RADIANS_PER_DEGREE);
  const sin = Math.sin(angleDegrees * RADIANS_PER_DEGREE);
  return { l, a: a * cos - b * sin, b: a * sin + b * cos };
}
