import { SWATCH_ROLE_LABELS, SWATCH_ROLES, type Swatch } from '@tonelle/engine/schemas/archetype';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwatchBand } from '../../components/palette/swatch-band';
import { SPACE } from '../../constants/tokens';

export function PaletteByRole({ palette }: { palette: readonly Swatch[] }): ReactNode {
  return (
    <View style={styles.bands}>
      {SWATCH_ROLES.map((role) => {
        const swatches = palette.filter((swatch) => swatch.role === role);
        return (
          swatches.length > 0 && (
            <SwatchBand key={role} title={SWATCH_ROLE_LABELS[role]} swatches={swatches} />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ bands: { gap: SPACE.xl, marginTop: SPACE.sm } });
