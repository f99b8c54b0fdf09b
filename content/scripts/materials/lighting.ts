import { interpolateValue } from '@tonelle/engine/math/scalar';
import { thickenColor, type LinearRgb } from './linear-color';
import { computeDotProduct, normalizeVector, smoothstep, type Vector3 } from './math';
import type { SurfacePoint } from './surface';

/** Points to the key light, at the upper left. */
export const LIGHT_DIRECTION = normalizeVector([-0.5, -0.55, 0.67]);
const HALF_VECTOR = normalizeVector([LIGHT_DIRECTION[0], LIGHT_DIRECTION[1], LIGHT_DIRECTION[2] + 1]);
const FILL_HALF_VECTOR = normalizeVector([0.5, 0.42, 0.76]);
/** The share of ambient light on a flat, unshadowed surface, which shows exactly its own color. */
const AMBIENT_SHARE = 0.5;

interface Exposure {
  normal: Vector3;
  shadow: number;
  occlusion: number;
}

/** Returns the brightness of the studio that a mirror with this normal shows: a tall softbox and a reflector. */
function sampleStudio([normalX, normalY]: Vector3): number {
  const position = normalX + 0.45 * normalY;
  const softbox = smoothstep(-0.8, -0.5, position) * smoothstep(0.15, -0.35, position);
  const reflector = smoothstep(0.4, 0.7, position) * smoothstep(1.05, 0.8, position);
  return 0.28 + 1.1 * softbox + 0.55 * reflector + 0.3 * smoothstep(0.35, -0.1, position);
}

/** Returns the light that leaves a lens-shaped body: bright opposite the light, and dark along the rim. */
function computeTransmission([normalX, normalY, normalZ]: Vector3): number {
  const facing = normalX * LIGHT_DIRECTION[0] + normalY * LIGHT_DIRECTION[1];
  return (1.04 - 1.05 * facing) * interpolateValue(0.62, 1, smoothstep(0.15, 0.6, normalZ));
}

function computeReflection(normal: Vector3): number {
  const keyLight = smoothstep(0.968, 0.992, computeDotProduct(normal, HALF_VECTOR));
  const stripLight =
    smoothstep(-0.66, -0.56, normal[0]) *
    smoothstep(-0.34, -0.44, normal[0]) *
    smoothstep(0.4, 0.15, Math.abs(normal[1]));
  const fillLight = smoothstep(0.96, 1, computeDotProduct(normal, FILL_HALF_VECTOR));
  return Math.max(keyLight, 0.45 * stripLight) + 0.12 * fillLight;
}

export function shadePoint({ color, finish }: SurfacePoint, exposure: Exposure): LinearRgb {
  const { normal, shadow, occlusion } = exposure;
  const visibility = 1 - shadow;
  const ambient = AMBIENT_SHARE * (1 - 0.8 * occlusion) * (0.7 + 0.3 * normal[2]);
  const direct = (Math.max(0, computeDotProduct(normal, LIGHT_DIRECTION)) / LIGHT_DIRECTION[2]) * visibility;
  const scattered = ambient + (1 - AMBIENT_SHARE) * direct;
  const transmitted = interpolateValue(scattered, computeTransmission(normal), finish.translucency);
  const light = interpolateValue(transmitted, sampleStudio(normal) * (1 - 0.5 * occlusion), finish.metalness);

  const alignment = Math.max(0, computeDotProduct(normal, HALF_VECTOR));
  const fillAlignment = Math.max(0, computeDotProduct(normal, FILL_HALF_VECTOR));
  const luster = (0.36 * alignment ** 14 + 0.42 * alignment ** 60) * visibility + 0.06 * fillAlignment ** 30;
  const sheen = smoothstep(1, 0.55, normal[2]) * scattered * 0.6;
  const highlight = finish.luster * luster + finish.sheen * sheen;
  const reflection = finish.gloss * computeReflection(normal) * (1 - 0.7 * shadow);

  // Light that reaches a shadow has bounced off the pigment, so shadows gain saturation.
  const body = thickenColor(color, 1 + 0.4 * Math.max(0, 1 - light));
  const bodyLight = light * (1 - 0.3 * finish.luster - 0.4 * finish.sheen);
  const shadeChannel = (channel: 0 | 1 | 2): number =>
    body[channel] * bodyLight + highlight * color[channel] ** 0.6 + reflection;
  return [shadeChannel(0), shadeChannel(1), shadeChannel(2)];
}
