import type { Preferences } from '../schemas/profile';

const MILLILITERS_PER_TEASPOON = 5;
const IMPERIAL_UNITS = new Map([
  ['ml', { name: 'tsp', metricPerUnit: MILLILITERS_PER_TEASPOON }],
  ['cm', { name: 'in', metricPerUnit: 2.54 }],
  ['mm', { name: 'in', metricPerUnit: 25.4 }],
]);

/** Matches "45 cm", "1.25 ml" and ranges such as "2–3 mm" or "2 to 3 mm". */
const METRIC_QUANTITY_PATTERN = /(?:(\d+(?:\.\d+)?)( to |[–-]))?(\d+(?:\.\d+)?) ?(ml|cm|mm)\b/g;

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

/** Rewrites the metric amounts and distances of content text in the member's units. */
export function convertUnitsInText(text: string, units: Preferences['units']): string {
  if (units === 'metric') return text;
  return text.replace(
    METRIC_QUANTITY_PATTERN,
    (match, low: string | undefined, separator: string, high: string, metricUnit: string) => {
      const unit = IMPERIAL_UNITS.get(metricUnit);
      if (!unit) return match;
      const highText = formatFraction(Number(high) / unit.metricPerUnit);
      const lowText = low === undefined ? highText : formatFraction(Number(low) / unit.metricPerUnit);
      return `${lowText === highText ? '' : lowText + separator}${highText} ${unit.name}`;
    },
  );
}
