/** Returns the sum of the character codes of `text`, which selects a stable variant for an id. */
export function computeChecksum(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + character.charCodeAt(0), 0);
}
