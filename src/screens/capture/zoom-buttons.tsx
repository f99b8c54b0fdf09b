import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/ui/icon-button';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { RADIUS, SPACE } from '../../constants/tokens';

interface ZoomButtonsProps {
  /** From 1 to `maxZoom`. */
  zoom: number;
  maxZoom: number;
  onStep: (direction: -1 | 1) => void;
}

/** Sits at the bottom of the frame. */
export function ZoomButtons({ zoom, maxZoom, onStep }: ZoomButtonsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="remove"
        label="Zoom out"
        variant="plain"
        size={34}
        disabled={zoom <= 1}
        onPress={() => onStep(-1)}
      />
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.2} style={styles.factor}>
        {Math.round(zoom * 100) / 100}×
      </Text>
      <IconButton
        icon="add"
        label="Zoom in"
        variant="plain"
        size={34}
        disabled={zoom >= maxZoom}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  buttons: {
    position: 'absolute',
    bottom: SPACE.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: `${palette.page}B8`,
  },
  factor: { minWidth: 40 },
}));
