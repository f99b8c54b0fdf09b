import type { SkinRegion } from '@tonelle/engine/schemas/skin-check';

/** Face mesh indices around one area. */
export type Outline = readonly number[];

/** Image-left side first. The cheeks end above the usual beard line. */
export const REGION_OUTLINES: Record<SkinRegion, readonly Outline[]> = {
  forehead: [[109, 10, 338, 299, 9, 69]],
  cheeks: [
    [117, 118, 119, 100, 36, 205, 187],
    [346, 347, 348, 329, 266, 425, 411],
  ],
  nose: [[193, 168, 417, 351, 419, 456, 363, 275, 4, 45, 134, 236, 196, 122]],
  underEyes: [
    [31, 228, 229, 230, 231, 232, 121, 120, 119, 118, 117, 111],
    [261, 448, 449, 450, 451, 452, 350, 349, 348, 347, 346, 340],
  ],
};

/** Both sides of the jaw, then the chin. Only the scan reads them, and only for color. */
export const LOWER_FACE_OUTLINES: readonly Outline[] = [
  [187, 205, 216, 212, 210, 135, 192],
  [411, 425, 436, 432, 430, 364, 416],
  [194, 200, 418, 262, 396, 175, 171, 32],
];

/** Each eye with its brow: sharp edges that skin care does not change. */
export const EYE_AND_BROW_OUTLINES: readonly Outline[] = [
  [70, 63, 105, 66, 107, 243, 23, 226],
  [300, 293, 334, 296, 336, 463, 253, 446],
];
