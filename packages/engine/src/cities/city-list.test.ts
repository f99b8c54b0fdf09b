import { expect, it } from 'vitest';
import { formatCityList, parseCityList, type ListedCity } from './city-list';

const CITY: ListedCity = {
  name: 'São Paulo',
  region: 'São Paulo',
  country: 'Brazil',
  latitude: -23.5,
  longitude: -46.6,
  elevationMeters: 769,
  timeZone: 'America/Sao_Paulo',
  aliases: ['san pablo', 'sampa'],
  areaCodes: 'br',
};

it('parses what it formats', () => {
  const cities = [CITY, { ...CITY, region: '', aliases: [] }];

  expect(parseCityList(formatCityList('A credit', cities))).toEqual(cities);
});

it('parses a list that was checked out with CRLF line endings', () => {
  const text = formatCityList('A credit', [CITY]).replaceAll('\n', '\r\n');

  expect(parseCityList(text)).toEqual([CITY]);
});
