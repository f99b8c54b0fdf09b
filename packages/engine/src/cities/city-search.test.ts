import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { citySchema } from '../schemas/profile';
import { parseCityList } from './city-list';
import { createCityIndex, formatCityArea, searchCities } from './city-search';

const cities = parseCityList(readFileSync(new URL('../../data/cities.tsv', import.meta.url), 'utf8'));
const index = createCityIndex(cities);

it.each([
  ['sao paulo', 'São Paulo'],
  ['  SÃO   PAULO ', 'São Paulo'],
  ['München', 'Munich'],
  ['Mu\u0308nchen', 'Munich'],
  ['muenchen', 'Munich'],
  ['Munich', 'Munich'],
  ['Cologne', 'Köln'],
  ['lodz', 'Łódź'],
  ['İstanbul', 'Istanbul'],
  ['new york', 'New York City'],
  ['New York, NY', 'New York City'],
  ['st petersburg', 'Saint Petersburg'],
  ['winston salem', 'Winston-Salem'],
  ["xi'an", 'Xi’an'],
  ['melb', 'Melbourne'],
  ['washington dc', 'Washington'],
  ['Islamabad', 'Islamabad'],
  ['Zaragoza', 'Zaragoza'],
  ['Sydney NSW', 'Sydney'],
])('finds %j as %s', (text, expectedName) => {
  expect(searchCities(index, text)[0]?.name).toBe(expectedName);
});

it('tells the Springfields apart by region, most populous first', () => {
  expect(searchCities(index, 'springfield').slice(0, 3).map(formatCityArea)).toEqual([
    'Missouri, United States',
    'Massachusetts, United States',
    'Illinois, United States',
  ]);
});

it.each([
  ['Springfield, Illinois', 'Illinois'],
  ['springfield mo', 'Missouri'],
  ['london canada', 'Ontario'],
  ['London, UK', 'England'],
])('narrows %j to %s', (text, expectedRegion) => {
  expect(searchCities(index, text).map((city) => city.region)).toEqual([expectedRegion]);
});

it('lists the cities of a country', () => {
  expect(searchCities(index, 'iceland').map((city) => city.name)).toEqual(['Reykjavík']);
});

it.each(['', '  ', '.*', 'qqqzzz'])('finds nothing for %j', (text) => {
  expect(searchCities(index, text)).toEqual([]);
});

it('returns at most 30 cities', () => {
  expect(searchCities(index, 's')).toHaveLength(30);
});

it('bundles only cities that a preferences record can hold', () => {
  expect(cities.filter((city) => !citySchema.safeParse(city).success)).toEqual([]);
});
