import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/icon-button';
import { usePalette } from '../../components/ui/theme';
import { Touchable } from '../../components/ui/touchable';
import { RADIUS } from '../../constants/tokens';

interface ShutterBarProps {
  isCameraReady: boolean;
  isChecking: boolean;
  onShutter: () => void;
  onGallery: () => void;
  onFlip: () => void;
}

export function ShutterBar({
  isCameraReady,
  isChecking,
  onShutter,
  onGallery,
  onFlip,
}: ShutterBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="images-outline"
        label="Choose from gallery"
        size={48}
        disabled={isChecking}
        onPress={onGallery}
      />
      <Touchable
        label="Take photo"
        aria-busy={isChecking}
        disabled={!isCameraReady || isChecking}
        onPress={onShutter}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter}>
          {isChecking && <ActivityIndicator aria-hidden color={palette.page} />}
        </View>
      </Touchable>
      <IconButton
        icon="camera-reverse-outline"
        label="Switch camera"
        size={48}
        disabled={isChecking}
        onPress={onFlip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  shutter: {
    width: 76,
    height: 76,
    padding: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: '#FFFFFF',
  },
  shutterCenter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: '#FFFFFF',
  },
});
