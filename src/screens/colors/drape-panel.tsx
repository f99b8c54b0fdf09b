import type { Archetype, Swatch } from '@tonelle/engine/schemas/archetype';
import type { DoneScan } from '@tonelle/engine/schemas/scan';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CheckMark } from '../../components/ui/marks';
import { FontScaleLimit, Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { Touchable } from '../../components/ui/touchable';
import { RADIUS, SPACE } from '../../constants/tokens';
import { DrapedPhoto } from './draped-photo';

export interface Drape {
  archetype: Archetype;
  swatch: Swatch;
}

interface DrapePanelProps {
  sideLabel: string;
  scan: DoneScan;
  drape: Drape;
  isSelected: boolean;
  onPress: () => void;
}

export function DrapePanel({
  sideLabel,
  scan,
  drape: { archetype, swatch },
  isSelected,
  onPress,
}: DrapePanelProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={`${sideLabel}: ${swatch.name}, ${archetype.name}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.panel}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.photo}>
          <DrapedPhoto scan={scan} colorHex={swatch.hex} />
        </View>
        {isSelected && (
          <View style={styles.mark}>
            <CheckMark isChecked />
          </View>
        )}
      </View>
      <FontScaleLimit>
        <Text variant="label" align="center">
          {swatch.name}
        </Text>
        <Text variant="caption" color="secondaryText" align="center">
          {archetype.name}
        </Text>
      </FontScaleLimit>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: { flex: 1 },
  ring: {
    marginBottom: SPACE.xs,
    padding: 2,
    borderRadius: RADIUS.xl,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: palette.brand },
  photo: { borderRadius: RADIUS.lg, overflow: 'hidden' },
  mark: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
}));
