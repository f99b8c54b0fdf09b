/** The index from which the World Health Organization advises sun protection. */
export const PROTECTION_UV_INDEX = 3;

export interface SpfAdvice {
  label: string;
  minSpf: number;
  advisesShade: boolean;
}

export function roundUvIndex(uvIndex: number): number {
  return Math.round(uvIndex * 10) / 10;
}

export function formatUvIndex(uvIndex: number): string {
  return roundUvIndex(uvIndex).toFixed(1);
}

/** Compares the rounded index, so that the advice always agrees with the displayed value. */
export function getSpfAdvice(uvIndex: number): SpfAdvice {
  const roundedIndex = roundUvIndex(uvIndex);
  if (roundedIndex < PROTECTION_UV_INDEX) return { label: 'SPF 15+', minSpf: 15, advisesShade: false };
  if (roundedIndex < 6) return { label: 'SPF 30', minSpf: 30, advisesShade: false };
  if (roundedIndex < 8) return { label: 'SPF 30–50', minSpf: 30, advisesShade: false };
  return { label: 'SPF 50+', minSpf: 50, advisesShade: true };
}

/** Returns the World Health Organization's exposure category. */
export function getExposureLabel(uvIndex: number): string {
  const roundedIndex = roundUvIndex(uvIndex);
  if (roundedIndex < PROTECTION_UV_INDEX) return 'Low';
  if (roundedIndex < 6) return 'Moderate';
  if (roundedIndex < 8) return 'High';
  return roundedIndex < 11 ? 'Very high' : 'Extreme';
}
