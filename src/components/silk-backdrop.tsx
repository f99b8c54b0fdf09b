import { DARK_PALETTE } from '@tonelle/engine/design/palette';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import welcomeSilk from '../../assets/art/welcome-silk.webp';

const { page } = DARK_PALETTE;

/** Silk that fades into the dark page. Unless `isProminent`, it is dim enough to carry text. */
export function SilkBackdrop({ isProminent = false }: { isProminent?: boolean }): ReactNode {
  return (
    <View aria-hidden style={[styles.backdrop, !isProminent && styles.dimmed]}>
      <Image
        source={welcomeSilk}
        accessibilityLabel=""
        contentPosition="top"
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[`${page}40`, `${page}00`, `${page}B3`, page]}
        locations={[0, 0.28, 0.66, 0.99]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '68%' },
  dimmed: { height: '42%', opacity: 0.3 },
});
