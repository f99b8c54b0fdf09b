import type { City } from '../schemas/profile';
import { foldText } from '../text/fold-text';
import type { ListedCity } from './city-list';

const MAX_RESULT_COUNT = 30;
const MIN_ALIAS_QUERY_LENGTH = 3;

interface IndexEntry {
  city: City;
  name: string;
  aliases: readonly string[];
  /** The folded words of the region and country, each preceded by a space. */
  areaWords: string;
}

export type CityIndex = readonly IndexEntry[];

/** Folds `name` and abbreviates the words that people type either way, as in "St. Louis". */
export function foldCityName(name: string): string {
  return foldText(name)
    .replace(/\b(saint|sankt) /g, 'st ')
    .replace(/\bft /g, 'fort ');
}

/** `cities` must be ordered by descending population, which orders equally good matches. */
export function createCityIndex(cities: readonly ListedCity[]): CityIndex {
  return cities.map(({ name, region, country, latitude, longitude, aliases, areaCodes }) => ({
    city: { name, region, country, latitude, longitude },
    name: foldCityName(name),
    aliases,
    areaWords: ` ${foldCityName(`${region} ${country}`)} ${areaCodes}`,
  }));
}

/** Returns whether `query` is `name`, optionally followed by the starts of words of its region or country. */
function matchesFully(query: string, name: string, entry: IndexEntry): boolean {
  if (!query.startsWith(name)) return false;
  const [nameRemainder, ...qualifiers] = query.slice(name.length).split(' ');
  return nameRemainder === '' && qualifiers.every((word) => entry.areaWords.includes(` ${word}`));
}

/** Ordered from the best match to the weakest. */
const MATCHERS: readonly ((query: string, entry: IndexEntry) => boolean)[] = [
  (query, entry) => matchesFully(query, entry.name, entry),
  (query, entry) =>
    query.length >= MIN_ALIAS_QUERY_LENGTH &&
    entry.aliases.some((alias) => matchesFully(query, alias, entry)),
  (query, entry) => entry.name.startsWith(query),
  (query, entry) => entry.name.includes(` ${query}`),
  (query, entry) =>
    query.length >= MIN_ALIAS_QUERY_LENGTH && entry.aliases.some((alias) => alias.startsWith(query)),
  (query, entry) => entry.areaWords.includes(` ${query}`),
];

/** Returns the cities that match `text`, ignoring case, accents and punctuation. */
export function searchCities(index: CityIndex, text: string): City[] {
  const query = foldCityName(text);
  if (query === '') return [];
  const matches = MATCHERS.flatMap((matchesQuery) => index.filter((entry) => matchesQuery(query, entry)));
  // The list lacks some region abbreviations, as in "Sydney NSW", so the name alone is the last resort.
  const entries =
    matches.length > 0 ? [...new Set(matches)] : index.filter(({ name }) => query.startsWith(`${name} `));
  return entries.slice(0, MAX_RESULT_COUNT).map((entry) => entry.city);
}

/** Returns the text that tells cities of one name apart, such as "Illinois, United States". */
export function formatCityArea({ name, region, country }: City): string {
  return region === '' || region === name ? country : `${region}, ${country}`;
}
