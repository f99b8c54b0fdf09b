import type { Preferences } from '../schemas/profile';

const MILLILITERS_PER_TEASPOON = 5;
const IMPERIAL_UNITS = new Map([
  ['ml', { name: 'tsp', metricPerUnit: MILLILITERS_PER_TEASPOON }],
  ['cm', { name: 'in', metricPerUnit: 2.54 }],
  ['mm', { name: 'in', metricPerUnit: 25.4 }],
]);

/** Half of the finest fraction; a smaller amount would be rounded up to several times its size. */
const MIN_IMPERIAL_AMOUNT = 1 / 32;

/** Matches "45 cm", "1.25 mL" and pairs such as "2–3 mm" or "2 or 3 ml", each number as a whole. */
const METRIC_QUANTITY_PATTERN =
  /(?:(\.?\d+(?:[.,/]\d+)*)( (?:to|or|and|by) | ?[–x×-] ?))?(\.?\d+(?:[.,/]\d+)*) ?(ml|cm|mm)\b/gi;

/** Reads a decimal point or comma. Returns NaN for "1/2" and for "1,000", which reads two ways. */
function parseAmount(text: string): number {
  return Number(text.replace(/,(\d{1,2})$/, '.$1'));
}

/** Rounds to the precision of a ruler or measuring spoon: finer fractions for smaller amounts. */
function formatFraction(amount: number): string {
  if (amount >= 3) return String(Math.round(amount));
  let denominator = amount >= 0.2 ? 4 : 16;
  let numerator = Math.max(1, Math.round(amount * denominator));
  const whole = Math.floor(numerator / denominator);
  numerator %= denominator;
  if (numerator === 0) return String(whole);
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  return `${whole > 0 ? `${whole} ` : ''}${numerator}/${denominator}`;
}

/** Rewrites the metric amounts and distances of content text in the member's units, where that is unambiguous. */
export function convertUnitsInText(text: string, units: Preferences['units']): string {
  if (units === 'metric') return text;
  return text.replace(
    METRIC_QUANTITY_PATTERN,
    (match, low: string | undefined, separator: string, high: string, metricUnit: string) => {
      const unit = IMPERIAL_UNITS.get(metricUnit.toLowerCase());
      const lowAmount = parseAmount(low ?? high);
      const highAmount = parseAmount(high);
      if (!unit || Number.isNaN(lowAmount) || Number.isNaN(highAmount)) return match;
      // A pair that does not ascend is no range, as in "SPF 30 and 2 ml".
      if (low !== undefined && lowAmount >= highAmount) return match;
      if (lowAmount / unit.metricPerUnit < MIN_IMPERIAL_AMOUNT) return match;
      const lowText = formatFraction(lowAmount / unit.metricPerUnit);
      const highText = formatFraction(highAmount / unit.metricPerUnit);
      return `${lowText === highText ? '' : lowText + separator}${highText} ${unit.name}`;
    },
  );
}
