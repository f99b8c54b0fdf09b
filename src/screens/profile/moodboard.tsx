import type { Archetype } from '@tonelle/engine/schemas/archetype';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/tokens';
import { MediaImage } from '../shared/media-image';

/** One portrait tile beside two columns of two squares. */
const COLLAGE_TILE_COUNT = 5;
const TILE_GAP = 6;

function splitIntoPairs(mediaKeys: readonly string[]): string[][] {
  return mediaKeys.flatMap((_, index) => (index % 2 === 0 ? [mediaKeys.slice(index, index + 2)] : []));
}

function Tiles({ mediaKeys }: { mediaKeys: readonly string[] }): ReactNode {
  return mediaKeys.map((mediaKey, index) => (
    <MediaImage key={index} mediaKey={mediaKey} style={styles.tile} />
  ));
}

/** Lays out any number of tiles: a collage when there are enough for one, and the rest in rows of two. */
export function Moodboard({ archetype: { name, moodboardKeys } }: { archetype: Archetype }): ReactNode {
  const collageKeys =
    moodboardKeys.length >= COLLAGE_TILE_COUNT ? moodboardKeys.slice(0, COLLAGE_TILE_COUNT) : [];
  return (
    <View accessible role="img" aria-label={`A moodboard in ${name} colors`} style={styles.board}>
      {collageKeys.length > 0 && (
        <View style={[styles.row, styles.collage]}>
          <View style={styles.portraitColumn}>
            <Tiles mediaKeys={collageKeys.slice(0, 1)} />
          </View>
          {splitIntoPairs(collageKeys.slice(1)).map((pair, index) => (
            <View key={index} style={styles.column}>
              <Tiles mediaKeys={pair} />
            </View>
          ))}
        </View>
      )}
      {splitIntoPairs(moodboardKeys.slice(collageKeys.length)).map((pair, index) => (
        <View key={index} style={styles.row}>
          <Tiles mediaKeys={pair} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { gap: TILE_GAP },
  row: { width: '100%', aspectRatio: 3.4, flexDirection: 'row', gap: TILE_GAP },
  collage: { aspectRatio: 1.68 },
  portraitColumn: { flex: 1.35 },
  column: { flex: 1, gap: TILE_GAP },
  tile: { flex: 1, borderRadius: RADIUS.md },
});
