import type { Lab } from '@tonelle/engine/color/color';
import { convertToDegrees, convertToRadians } from '@tonelle/engine/math/scalar';

/** Returns the signed angle from the hue of `from` to that of `to`; toward yellow is positive. */
export function computeHueDifferenceDegrees(from: Lab, to: Lab): number {
  return convertToDegrees(Math.atan2(from.a * to.b - from.b * to.a, from.a * to.a + from.b * to.b));
}

export function rotateHue({ l, a, b }: Lab, angleDegrees: number): Lab {
  const cos = Math.cos(convertToRadians(angleDegrees));
  const sin = Math.sin(convertToRadians(angleDegrees));
  return { l, a: a * cos - b * sin, b: a * sin + b * cos };
}
