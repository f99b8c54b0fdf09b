import { expect, it } from 'vitest';
import { decodeCityList, encodeCityList, type ListedCity } from './city-list-format';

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

it('decodes what it encodes, including separator characters', () => {
  const cities = [CITY, { ...CITY, name: 'A|B; 100%', region: '', aliases: [] }];

  expect(decodeCityList(encodeCityList(cities))).toEqual(cities);
});

it('encodes to ASCII', () => {
  expect(JSON.stringify(encodeCityList([CITY]))).toMatch(/^[ -~]+$/);
});
