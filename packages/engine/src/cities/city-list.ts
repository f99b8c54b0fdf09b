import encodedCityList from './cities.generated.json' with { type: 'json' };
import { decodeCityList, type ListedCity } from './city-list-format';

/** Decodes the bundled cities (GeoNames, CC BY 4.0), most populous first. Callers keep the result. */
export function loadCities(): ListedCity[] {
  return decodeCityList(encodedCityList);
}
