import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  bulkResultSchema,
  createPageSchema,
  createRecordSchema,
  MAX_PAGE_SIZE,
  overviewSchema,
  selectionSchema,
  usagesSchema,
  type BulkResult,
  type BulkUpdate,
  type ContentFilter,
  type ContentPage,
  type ContentRecord,
  type ListQuery,
  type Overview,
  type Usages,
} from '@tonelle/engine/admin/api';
import { coverageSchema, type Coverage } from '@tonelle/engine/admin/coverage';
import type { Archetype } from '@tonelle/engine/schemas/archetype';
import type { ContentItem, ContentKind } from '@tonelle/engine/schemas/content';
import { getJson, postJson, toQueryString } from './request';

/** The first element of every query key that a content write invalidates. */
const CONTENT_KEY = 'content';

export function fetchRecord<Kind extends ContentKind>(kind: Kind, id: string): Promise<ContentRecord<Kind>> {
  return getJson(`/admin/api/${kind}/items/${encodeURIComponent(id)}`, createRecordSchema(kind));
}

export async function fetchMatchingIds(kind: ContentKind, filter: ContentFilter): Promise<string[]> {
  return (await getJson(`/admin/api/${kind}/ids?${toQueryString(filter)}`, selectionSchema)).ids;
}

export function saveItem<Kind extends ContentKind>(
  kind: Kind,
  item: ContentItem<Kind>,
  baseVersion: number | null,
): Promise<ContentRecord<Kind>> {
  return postJson(`/admin/api/${kind}/save`, { item, baseVersion }, createRecordSchema(kind));
}

export function updateItems(kind: ContentKind, update: BulkUpdate): Promise<BulkResult> {
  return postJson(`/admin/api/${kind}/update`, update, bulkResultSchema);
}

export function deleteItems(
  kind: ContentKind,
  ids: string[],
  shouldRemoveReferences: boolean,
): Promise<BulkResult> {
  return postJson(`/admin/api/${kind}/delete`, { ids, shouldRemoveReferences }, bulkResultSchema);
}

/** Runs a write, then refreshes every content query. */
export function useContentMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [CONTENT_KEY] }),
  });
}

export function useContentPage<Kind extends ContentKind>(
  kind: Kind,
  query: Partial<ListQuery>,
): UseQueryResult<ContentPage<Kind>> {
  return useQuery({
    queryKey: [CONTENT_KEY, kind, 'page', query],
    queryFn: () => getJson(`/admin/api/${kind}?${toQueryString(query)}`, createPageSchema(kind)),
    placeholderData: keepPreviousData,
  });
}

export function useMatchingIds(
  kind: ContentKind,
  filter: ContentFilter,
  isEnabled: boolean,
): UseQueryResult<string[]> {
  return useQuery({
    queryKey: [CONTENT_KEY, kind, 'ids', filter],
    queryFn: () => fetchMatchingIds(kind, filter),
    enabled: isEnabled,
    gcTime: 0,
  });
}

export function useRecord<Kind extends ContentKind>(
  kind: Kind,
  id: string,
): UseQueryResult<ContentRecord<Kind>> {
  // Without a cached copy, a form always starts from the stored version.
  return useQuery({
    queryKey: [CONTENT_KEY, kind, 'record', id],
    queryFn: () => fetchRecord(kind, id),
    gcTime: 0,
  });
}

/** Returns every archetype, or none while they load. */
export function useArchetypes(): Archetype[] {
  const { data } = useContentPage('archetypes', { sort: 'title', pageSize: MAX_PAGE_SIZE });
  return data?.records.map((record) => record.item) ?? [];
}

export function useArchetypeLabels(): Record<string, string> {
  return Object.fromEntries(useArchetypes().map(({ id, name }) => [id, name]));
}

export function useUsages(kind: ContentKind, ids: string[]): UseQueryResult<Usages> {
  return useQuery({
    queryKey: [CONTENT_KEY, kind, 'usages', ids],
    queryFn: () => postJson(`/admin/api/${kind}/usages`, { ids }, usagesSchema),
    gcTime: 0,
  });
}

export function useOverview(): UseQueryResult<Overview> {
  return useQuery({
    queryKey: [CONTENT_KEY, 'overview'],
    queryFn: () => getJson('/admin/api/overview', overviewSchema),
  });
}

export function useCoverage(): UseQueryResult<Coverage> {
  return useQuery({
    queryKey: [CONTENT_KEY, 'coverage'],
    queryFn: () => getJson('/admin/api/coverage', coverageSchema),
  });
}
