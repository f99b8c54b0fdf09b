import type { City } from '../schemas/profile';

export interface ListedCity extends City {
  elevationMeters: number;
  timeZone: string;
  /** Folded abbreviations of the region and country, such as `mo us usa`. */
  areaCodes: string;
  /** Other spellings and translations of the name, already folded for search. */
  aliases: string[];
}

const COMMENT_PREFIX = '#';

function formatRow(city: ListedCity): string {
  const { name, region, country, latitude, longitude, elevationMeters, timeZone, areaCodes, aliases } = city;
  return [name, region, country, latitude, longitude, elevationMeters, timeZone, areaCodes, ...aliases].join(
    '\t',
  );
}

function parseRow(row: string): ListedCity {
  const [
    name = '',
    region = '',
    country = '',
    latitude,
    longitude,
    elevation,
    timeZone = '',
    areaCodes = '',
    ...aliases
  ] = row.split('\t');
  return {
    name,
    region,
    country,
    latitude: Number(latitude),
    longitude: Number(longitude),
    elevationMeters: Number(elevation),
    timeZone,
    areaCodes,
    aliases,
  };
}

/** Returns the text of `data/cities.tsv`: `credit` as a comment, then one row per city. */
export function formatCityList(credit: string, cities: readonly ListedCity[]): string {
  return [`${COMMENT_PREFIX} ${credit}`, ...cities.map(formatRow), ''].join('\n');
}

export function parseCityList(text: string): ListedCity[] {
  return text
    .split(/\r?\n/)
    .filter((row) => row !== '' && !row.startsWith(COMMENT_PREFIX))
    .map(parseRow);
}
