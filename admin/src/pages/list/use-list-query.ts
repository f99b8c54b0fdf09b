import { listQuerySchema, type ListQuery } from '@tonelle/engine/admin/api';
import { useSearchParams } from 'react-router';

export type SetListParameter = (name: keyof ListQuery, value: string | null) => void;

interface ListQueryState {
  query: ListQuery;
  setParameter: SetListParameter;
  clearParameters: () => void;
}

/** Keeps a list's search, filters and page in the URL, so that Back and links restore them. */
export function useListQuery(): ListQueryState {
  const [searchParams, setSearchParams] = useSearchParams();
  const { data: query = listQuerySchema.parse({}) } = listQuerySchema.safeParse(
    Object.fromEntries(searchParams),
  );

  function setParameter(name: keyof ListQuery, value: string | null): void {
    const nextParams = new URLSearchParams(searchParams);
    nextParams.delete('page');
    if (value === null || value === '') nextParams.delete(name);
    else nextParams.set(name, value);
    setSearchParams(nextParams, { replace: true, preventScrollReset: name !== 'page' });
  }

  return { query, setParameter, clearParameters: () => setSearchParams({}) };
}
