import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import creamIvory from '../../../assets/art/cream-ivory.webp';
import creamRose from '../../../assets/art/cream-rose.webp';
import powderRose from '../../../assets/art/powder-rose.webp';
import powderSand from '../../../assets/art/powder-sand.webp';
import serumBlue from '../../../assets/art/serum-blue.webp';
import serumSage from '../../../assets/art/serum-sage.webp';
import silkChampagne from '../../../assets/art/silk-champagne.webp';
import silkRose from '../../../assets/art/silk-rose.webp';
import silkSage from '../../../assets/art/silk-sage.webp';
import { RADIUS } from '../../constants/tokens';

const ART_SETS = {
  makeup: { left: powderSand, center: creamRose, right: silkRose },
  skincare: { left: silkSage, center: creamIvory, right: serumSage },
  hydration: { left: serumSage, center: serumBlue, right: silkChampagne },
  color: { left: silkSage, center: silkRose, right: powderRose },
};
export type ArtSet = keyof typeof ART_SETS;

const ASPECT_RATIO = 1.42;

/** Three rendered materials, fanned out like cards. It shrinks on short screens to leave room for the action. */
export function ArtFan({ art, maxWidth = 340 }: { art: ArtSet; maxWidth?: number }): ReactNode {
  const window = useWindowDimensions();
  const width = Math.min(maxWidth, window.width * 0.86, window.height * 0.38);
  return (
    <View aria-hidden style={{ width, height: width / ASPECT_RATIO, alignSelf: 'center' }}>
      {(['left', 'right', 'center'] as const).map((position) => (
        <View key={position} style={[styles.tile, styles[position]]}>
          <Image source={ART_SETS[art][position]} accessibilityLabel="" style={styles.image} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: '13%', width: '40%', height: '80%', borderRadius: RADIUS.xl },
  left: { left: '4%', transform: [{ rotate: '-10deg' }] },
  right: { right: '4%', transform: [{ rotate: '10deg' }] },
  center: {
    top: 0,
    left: '25.5%',
    width: '49%',
    height: '93%',
    boxShadow: '0 14px 30px rgba(43, 39, 34, 0.18)',
  },
  image: { flex: 1, borderRadius: RADIUS.xl },
});
