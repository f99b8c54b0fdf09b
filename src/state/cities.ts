import { parseCityList } from '@tonelle/engine/cities/city-list';
import { createCityIndex, searchCities, type CityIndex } from '@tonelle/engine/cities/city-search';
import type { City } from '@tonelle/engine/schemas/profile';
import { useEffect, useMemo, useState } from 'react';
import { useAdapters } from './contexts';

export interface CitySearch {
  /** Null until the bundled list has been read. */
  cities: City[] | null;
  hasFailed: boolean;
  retry: () => void;
}

/** Reads the bundled city list when the caller mounts, and searches it for `query`. */
export function useCitySearch(query: string): CitySearch {
  const { readCityList } = useAdapters();
  const [cityIndex, setCityIndex] = useState<CityIndex | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    readCityList().then(
      (text) => setCityIndex(createCityIndex(parseCityList(text))),
      () => setHasFailed(true),
    );
  }, [readCityList, hasFailed]);

  const cities = useMemo(() => cityIndex && searchCities(cityIndex, query), [cityIndex, query]);
  return { cities, hasFailed, retry: () => setHasFailed(false) };
}
