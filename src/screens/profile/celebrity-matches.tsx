import { sortSwatchesForDisplay } from '@tonelle/engine/profile/palette-order';
import type { Archetype } from '@tonelle/engine/schemas/archetype';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/ui/card';
import { Text } from '../../components/ui/text';
import { usePalette } from '../../components/ui/theme';
import { RADIUS, SPACE } from '../../constants/tokens';

const MIN_ITEM_WIDTH = 132;

export function CelebrityMatches({ archetype }: { archetype: Archetype }): ReactNode {
  const { accent } = usePalette();
  const flexBasis = MIN_ITEM_WIDTH * useWindowDimensions().fontScale;
  const swatches = sortSwatchesForDisplay(archetype.palette);
  return (
    <Card style={styles.card}>
      <View role="list" aria-label="Celebrity matches" style={styles.list}>
        {archetype.celebrityMatches.map((name, index) => {
          const hex = swatches[index % swatches.length]?.hex ?? accent;
          return (
            <View
              key={index}
              accessible
              role="listitem"
              aria-label={name}
              style={[styles.item, { flexBasis }]}
            >
              <View aria-hidden style={[styles.monogram, { borderColor: hex, backgroundColor: `${hex}29` }]}>
                <Text variant="subheading" allowFontScaling={false}>
                  {Array.from(name)[0]}
                </Text>
              </View>
              <Text variant="smallLabel" style={styles.name}>
                {name}
              </Text>
            </View>
          );
        })}
      </View>
      <Text variant="caption" color="secondaryText">
        Suggested for similar coloring, as inspiration. They have no connection to Tonelle.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  item: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  monogram: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
  name: { flex: 1 },
});
