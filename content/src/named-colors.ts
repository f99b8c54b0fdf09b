import type { NamedColor } from '@tonelle/engine/schemas/archetype';

/** Maps a shade name to its `#RRGGBB` color. */
export type HexByName = Record<string, string>;

export function listNamedColors(hexByName: HexByName): NamedColor[] {
  return Object.entries(hexByName).map(([name, hex]) => ({ name, hex }));
}
