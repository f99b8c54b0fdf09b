import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { parseCityList, type ListedCity } from '@tonelle/engine/cities/city-list';

/** Reads the city list that the app bundles, most populous first. */
export function readCities(): ListedCity[] {
  const listPath = createRequire(import.meta.url).resolve('@tonelle/engine/data/cities.tsv');
  return parseCityList(readFileSync(listPath, 'utf8'));
}
