const SEARCH_URL = 'https://duckduckgo.com/?q=';
/** Keeps the encoded URL within the length that `webUrlSchema` accepts. */
const MAX_QUERY_LENGTH = 150;

/** Returns the URL of a web search, for a product that has no link of its own. */
export function createSearchUrl(query: string): string {
  const truncatedQuery = Array.from(query.trim()).slice(0, MAX_QUERY_LENGTH).join('');
  // encodeURIComponent throws on an unpaired surrogate.
  return SEARCH_URL + encodeURIComponent(truncatedQuery.replace(/\p{Cs}/gu, ''));
}
