import { matchesAudience } from '../members/audience';
import type { ContentItem } from '../schemas/content';
import { foldText } from '../text/fold-text';
import type { ContentFilter } from './api';

function listSearchableTexts(item: ContentItem): string[] {
  if ('brand' in item)
    return [item.name, item.brand, item.description, item.shadeHex ?? '', ...item.keyIngredients];
  if ('palette' in item) return [item.name, item.tagline, ...item.celebrityMatches];
  if ('authorName' in item) return [item.title, item.summary, item.authorName];
  return [item.title, 'summary' in item ? item.summary : item.text];
}

/** Returns the folded text that a search looks in. */
export function getSearchText(item: ContentItem): string {
  return foldText(listSearchableTexts(item).join(' '));
}

type Facets = { [Name in Exclude<keyof ContentFilter, 'search'>]?: readonly string[] };

function getAntiAgingFacet(isAntiAging: boolean | null): string[] {
  if (isAntiAging === null) return ['unanswered'];
  return [isAntiAging ? 'yes' : 'no'];
}

/** Returns the item's values for each filter that applies to its kind. */
function getFacets(item: ContentItem): Facets {
  const facets: Facets = { status: [item.published ? 'published' : 'draft'] };
  if ('kind' in item) facets.lessonKind = [item.kind];
  if ('category' in item) facets.category = [item.category];
  if ('level' in item) facets.level = [item.level];
  if ('period' in item) facets.period = item.period === null ? [] : [item.period];
  if ('archetypeIds' in item) facets.archetypeId = item.archetypeIds;
  if ('faceShapes' in item) facets.faceShape = item.faceShapes;
  if ('skinTypes' in item) facets.skinType = item.skinTypes;
  if ('suitsSkinTypes' in item) facets.skinType = item.suitsSkinTypes;
  if ('suitsUndertones' in item) facets.undertone = item.suitsUndertones;
  if ('isAntiAging' in item) facets.antiAging = getAntiAgingFacet(item.isAntiAging);
  return facets;
}

/**
 * Returns a predicate for the items that contain every search word and pass every other filter. As for
 * members, an empty audience list matches every value.
 */
export function createContentMatcher({
  search = '',
  ...facetFilter
}: ContentFilter): (item: ContentItem, searchText: string) => boolean {
  const searchWords = foldText(search).split(' ');
  const facetEntries = Object.entries(facetFilter);

  return (item, searchText) => {
    if (!searchWords.every((word) => searchText.includes(word))) return false;
    const facets: Partial<Record<string, readonly string[]>> = getFacets(item);
    return facetEntries.every(([name, value]) => matchesAudience(facets[name] ?? [], value));
  };
}
