import { interpolateValue } from '@tonelle/engine/math/scalar';

const LATITUDE_STEP_DEGREES = 10;

/**
 * Total column ozone in Dobson units at mid-month: one row per month, one column per 10 degrees of
 * latitude from -90 to 90. Rounded from a third party's averages of NASA OMPS zonal means, 2012-2020.
 */
const MONTHLY_OZONE_DU: readonly (readonly number[])[] = [
  [287, 287, 296, 306, 297, 278, 267, 258, 250, 244, 242, 249, 275, 331, 378, 383, 363, 364, 364],
  [279, 279, 289, 297, 285, 273, 263, 256, 251, 247, 246, 256, 284, 342, 393, 408, 396, 389, 389],
  [276, 276, 289, 292, 279, 269, 263, 254, 251, 252, 254, 268, 297, 348, 392, 412, 418, 414, 414],
  [264, 264, 284, 299, 285, 270, 262, 254, 250, 252, 260, 279, 308, 349, 382, 404, 418, 422, 422],
  [252, 252, 274, 305, 304, 284, 263, 254, 249, 251, 264, 284, 308, 340, 368, 382, 388, 390, 390],
  [240, 240, 265, 307, 321, 302, 271, 255, 249, 255, 267, 283, 298, 324, 348, 353, 347, 347, 347],
  [228, 228, 256, 313, 334, 317, 281, 259, 252, 260, 270, 282, 292, 306, 326, 330, 318, 312, 312],
  [216, 216, 246, 318, 344, 329, 291, 265, 258, 264, 271, 278, 286, 297, 311, 312, 302, 293, 293],
  [204, 204, 230, 317, 351, 337, 303, 275, 262, 264, 267, 272, 279, 290, 301, 305, 298, 289, 289],
  [193, 193, 247, 326, 350, 333, 305, 279, 262, 259, 261, 264, 270, 282, 301, 313, 306, 286, 286],
  [264, 264, 289, 325, 330, 314, 294, 275, 259, 252, 252, 256, 267, 289, 318, 328, 321, 312, 312],
  [290, 290, 302, 318, 311, 291, 278, 265, 253, 246, 244, 249, 268, 311, 349, 349, 342, 338, 338],
];

/** Returns the value at a fractional `index`, which wraps around the ends of `values`. */
function interpolateCyclic(values: readonly number[], index: number): number {
  const lowerIndex = Math.floor(index);
  const lowerValue = values.at(lowerIndex % values.length);
  const upperValue = values.at((lowerIndex + 1) % values.length);
  if (lowerValue === undefined || upperValue === undefined) throw new RangeError('values must not be empty');
  return interpolateValue(lowerValue, upperValue, index - lowerIndex);
}

/** Returns the mean ozone column in Dobson units, where `yearFraction` is 0 at the start of January 1. */
export function estimateOzone(latitude: number, yearFraction: number): number {
  const columnIndex = (latitude + 90) / LATITUDE_STEP_DEGREES;
  const monthlyValues = MONTHLY_OZONE_DU.map((row) => interpolateCyclic(row, columnIndex));
  return interpolateCyclic(monthlyValues, yearFraction * monthlyValues.length - 0.5);
}
