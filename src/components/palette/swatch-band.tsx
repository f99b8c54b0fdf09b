import type { NamedColor } from '@tonelle/engine/schemas/archetype';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/tokens';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';

/** Roughly the width of one letter of a caption, at the default text size. */
const LETTER_WIDTH = 7.2;
const MIN_SWATCH_WIDTH = 48;

/** A titled list of named colors that share the width, and wrap before a name would break. */
export function SwatchBand({
  title,
  swatches,
}: {
  title: string;
  swatches: readonly NamedColor[];
}): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const wordLengths = swatches.flatMap((swatch) => swatch.name.split(' ')).map((word) => word.length);
  const flexBasis = Math.max(
    MIN_SWATCH_WIDTH,
    ...wordLengths.map((length) => length * LETTER_WIDTH * fontScale),
  );
  return (
    <View style={styles.band}>
      <Text role="heading" variant="overline" color="brand">
        {title}
      </Text>
      <View role="list" aria-label={title} style={styles.list}>
        {swatches.map((swatch, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={swatch.name}
            style={[styles.item, { flexBasis }]}
          >
            <View style={[styles.color, { backgroundColor: swatch.hex }]} />
            <Text variant="caption" color="secondaryText" align="center">
              {swatch.name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  band: { gap: SPACE.sm },
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs, rowGap: SPACE.md },
  item: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs },
  color: { height: 64, borderRadius: RADIUS.md, borderWidth: 1, borderColor: palette.border },
}));
