import { LIGHT_PALETTE } from '@tonelle/engine/design/palette';
import type { Archetype } from '@tonelle/engine/schemas/archetype';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArchetypeName } from '../../components/palette/archetype-name';
import { PaletteFan } from '../../components/palette/palette-fan';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';

const FAN_WIDTH = 248;
const DOT_SIZE = 14;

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
      <PaletteFan palette={archetype.palette} width={FAN_WIDTH} backgroundColor={LIGHT_PALETTE.card} />
      <Text variant="title" allowFontScaling={false} align="center" style={styles.primaryText}>
        <ArchetypeName name={archetype.name} />
      </Text>
      <Text variant="small" allowFontScaling={false} align="center" style={styles.brandText}>
        {archetype.tagline}
      </Text>
      <View style={styles.swatches}>
        {archetype.palette.map((swatch, index) => (
          <View key={index} style={styles.swatch}>
            <View style={[styles.dot, { backgroundColor: swatch.hex }]} />
            <Text variant="caption" allowFontScaling={false} style={styles.swatchName}>
              {swatch.name}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="overline" allowFontScaling={false} align="center" style={styles.brandText}>
        My colors · Tonelle
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xxl, backgroundColor: LIGHT_PALETTE.card },
  primaryText: { color: LIGHT_PALETTE.text },
  brandText: { color: LIGHT_PALETTE.brand },
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.sm,
    marginVertical: SPACE.lg,
    paddingVertical: SPACE.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: LIGHT_PALETTE.border,
  },
  swatch: { width: '33.3%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatchName: { flex: 1, fontSize: 11, lineHeight: 15, color: LIGHT_PALETTE.text },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1,
    borderColor: LIGHT_PALETTE.border,
  },
});
