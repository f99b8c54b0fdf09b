import type { Curve } from '@tonelle/engine/face-chart/curves';

/**
 * Stroke paths on the right half of the chart. The reference faces differ by less than a fingertip
 * here, so only the eyes, brows and lips use each face's own geometry.
 */
export const ROUTES = {
  forehead: [
    [14, -62],
    [40, -60],
    [64, -44],
  ],
  hairline: [
    [10, -90],
    [44, -79],
    [68, -48],
    [80, -12],
    [94, 14],
    [93, 42],
  ],
  nose: [
    [0, -24],
    [0, 8],
    [0, 40],
  ],
  underBrow: [
    [20, -13],
    [42, -19],
    [60, -18],
    [76, -8],
  ],
  underEye: [
    [22, 18],
    [42, 24],
    [62, 19],
    [78, 4],
  ],
  cheek: [
    [28, 42],
    [54, 48],
    [80, 32],
  ],
  chin: [
    [12, 126],
    [40, 114],
    [64, 84],
  ],
  jaw: [
    [12, 136],
    [46, 121],
    [70, 90],
    [82, 54],
  ],
  neck: [
    [45, 140],
    [41, 176],
    [50, 210],
  ],
} satisfies Record<string, Curve>;

/** Points on the right half of the chart where a product is placed or pressed. */
export const TARGETS = {
  face: [
    [26, -62],
    [50, 40],
    [56, 72],
    [16, 124],
  ],
  corners: [
    [70, 4],
    [30, 54],
    [39, 89],
  ],
  cheeks: [
    [48, 42],
    [62, 56],
  ],
} satisfies Record<string, Curve>;
