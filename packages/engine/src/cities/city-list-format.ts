import type { City } from '../schemas/profile';

export interface ListedCity extends City {
  elevationMeters: number;
  timeZone: string;
  /** Other spellings and translations of the name, already folded for search. */
  aliases: string[];
  /** Folded abbreviations of the region and country, such as `mo us usa`. */
  areaCodes: string;
}

/**
 * Four tables, each one ASCII string. Hermes stores such a string at one byte per character, where
 * arrays of objects would compile to bytecode that runs at import.
 */
interface EncodedCityList {
  /** Rows of `name`. */
  countries: string;
  /** Rows of `name`. */
  timeZones: string;
  /** Rows of `name|countryIndex|timeZoneIndex|areaCodes`. */
  regions: string;
  /** Rows of `name|regionIndex|latitude|longitude|elevationMeters|...aliases`. */
  cities: string;
}

const ROW_SEPARATOR = ';';
const FIELD_SEPARATOR = '|';

/** Percent-encodes separators and non-ASCII characters, and leaves spaces as they are. */
function encodeRow(fields: readonly (string | number)[]): string {
  return fields.map((field) => encodeURIComponent(field).replaceAll('%20', ' ')).join(FIELD_SEPARATOR);
}

function decodeTable(table: string): string[][] {
  return table.split(ROW_SEPARATOR).map((row) => row.split(FIELD_SEPARATOR).map(decodeURIComponent));
}

/** Returns the index of `row` in `rows`, appending it first if it is absent. */
function internRow(rows: string[], row: string): number {
  if (!rows.includes(row)) rows.push(row);
  return rows.indexOf(row);
}

export function encodeCityList(cities: readonly ListedCity[]): EncodedCityList {
  const countryRows: string[] = [];
  const timeZoneRows: string[] = [];
  const regionRows: string[] = [];
  const cityRows = cities.map((city) => {
    const countryIndex = internRow(countryRows, encodeRow([city.country]));
    const timeZoneIndex = internRow(timeZoneRows, encodeRow([city.timeZone]));
    const regionIndex = internRow(
      regionRows,
      encodeRow([city.region, countryIndex, timeZoneIndex, city.areaCodes]),
    );
    return encodeRow([
      city.name,
      regionIndex,
      city.latitude,
      city.longitude,
      city.elevationMeters,
      ...city.aliases,
    ]);
  });
  return {
    countries: countryRows.join(ROW_SEPARATOR),
    timeZones: timeZoneRows.join(ROW_SEPARATOR),
    regions: regionRows.join(ROW_SEPARATOR),
    cities: cityRows.join(ROW_SEPARATOR),
  };
}

export function decodeCityList(list: EncodedCityList): ListedCity[] {
  const countries = decodeTable(list.countries);
  const timeZones = decodeTable(list.timeZones);
  const regions = decodeTable(list.regions);
  return decodeTable(list.cities).map(
    ([name = '', regionIndex, latitude, longitude, elevation, ...aliases]) => {
      const [region = '', countryIndex, timeZoneIndex, areaCodes = ''] = regions[Number(regionIndex)] ?? [];
      const [country = ''] = countries[Number(countryIndex)] ?? [];
      const [timeZone = ''] = timeZones[Number(timeZoneIndex)] ?? [];
      return {
        name,
        region,
        country,
        latitude: Number(latitude),
        longitude: Number(longitude),
        elevationMeters: Number(elevation),
        timeZone,
        aliases,
        areaCodes,
      };
    },
  );
}
