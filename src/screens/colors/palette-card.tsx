import { LIGHT_PALETTE } from '@tonelle/engine/design/palette';
import type { Archetype } from '@tonelle/engine/schemas/archetype';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArchetypeName } from '../../components/palette/archetype-name';
import { getInkColor } from '../../components/palette/ink-color';
import { Text } from '../../components/ui/text';
import { RADIUS, SPACE } from '../../constants/tokens';

/** The image that a member shares. It is the same in both themes and at any text size, and shows nothing personal. */
export function PaletteCard({ archetype, ref }: { archetype: Archetype; ref: Ref<View> }): ReactNode {
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={`${archetype.name} palette card`}
      style={styles.card}
    >
      <Text variant="overline" allowFontScaling={false} align="center" style={styles.brand}>
        Tonelle · My colors
      </Text>
      <Text variant="title" allowFontScaling={false} align="center" style={styles.name}>
        <ArchetypeName name={archetype.name} />
      </Text>
      <Text variant="small" allowFontScaling={false} align="center" style={styles.brand}>
        {archetype.tagline}
      </Text>
      <View style={styles.grid}>
        {archetype.palette.map((swatch, index) => (
          <View key={index} style={[styles.swatch, { backgroundColor: swatch.hex }]}>
            <Text
              variant="caption"
              allowFontScaling={false}
              align="center"
              style={{ color: getInkColor(swatch.hex) }}
            >
              {swatch.name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, paddingTop: SPACE.xl, backgroundColor: LIGHT_PALETTE.card },
  brand: { color: LIGHT_PALETTE.brand },
  name: { color: LIGHT_PALETTE.text },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 3, marginTop: SPACE.lg },
  swatch: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 44,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
});
