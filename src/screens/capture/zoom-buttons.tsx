import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/ui/icon-button';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { RADIUS, SPACE } from '../../constants/tokens';

/** Sits at the bottom of the frame. */
export function ZoomButtons({ onStep }: { onStep: (direction: -1 | 1) => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      <IconButton icon="remove" label="Zoom out" variant="plain" size={34} onPress={() => onStep(-1)} />
      <Text aria-hidden variant="caption" maxFontSizeMultiplier={1.2}>
        Zoom
      </Text>
      <IconButton icon="add" label="Zoom in" variant="plain" size={34} onPress={() => onStep(1)} />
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
}));
