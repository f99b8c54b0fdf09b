import type { MakeupLayer, ZoneTarget } from '@tonelle/engine/face-chart/makeup/layer';
import { createPhotoOverlay, getPhotoCrop } from '@tonelle/engine/face-chart/photo-overlay';
import type { ViewBox } from '@tonelle/engine/face-chart/scene';
import type { Traits } from '@tonelle/engine/members/traits';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SceneView } from '../../components/face-chart/scene-view';
import { Icon } from '../../components/ui/icon';
import { SkeletonBlock } from '../../components/ui/skeleton';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { SPACE } from '../../constants/tokens';
import { useIsMediaMissing, useMediaUri } from '../../state/media';
import { getPhotoFrame } from '../shared/photo-frame';
import { CanvasButton } from './canvas-button';

/** Past this, a close photo gets blurred margins, so that the chin stays in view. */
const MAX_ZOOM = 1.2;
const MARGIN_BLUR_RADIUS = 40;

interface PaintedPhotoProps {
  traits: Traits;
  layers: readonly MakeupLayer[];
  markedZone?: ZoneTarget;
  /** In chart coordinates, with the parent's aspect ratio. */
  viewBox: ViewBox;
  accessibilityLabel: string;
}

/** Fills its parent with the member's scan photo, wearing `layers`. */
export function PaintedPhoto({
  traits,
  layers,
  markedZone,
  viewBox,
  accessibilityLabel,
}: PaintedPhotoProps): ReactNode {
  const styles = useStyles();
  const { uri, hasFailed } = useMediaUri(traits.scan.photoKeys.face_shape);
  const isMissing = useIsMediaMissing(traits.scan.photoKeys.face_shape);
  const [isDecoded, setIsDecoded] = useState(false);
  const [isBare, setIsBare] = useState(false);

  if (hasFailed) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.unavailable]}>
        <Icon name={isMissing ? 'image-outline' : 'cloud-offline-outline'} size={28} color="brand" />
        <Text variant="small" color="secondaryText" align="center" maxFontSizeMultiplier={1.3}>
          {isMissing
            ? 'Your scan photo is no longer available. Rescan from your profile to see looks on your photo.'
            : 'Your photo isn’t on this phone yet. It will appear when you’re back online.'}
        </Text>
      </View>
    );
  }
  if (uri === null) return <SkeletonBlock style={StyleSheet.absoluteFill} />;

  const crop = getPhotoCrop(traits, viewBox, MAX_ZOOM);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={isBare ? 'Your photo without makeup' : accessibilityLabel}
        style={StyleSheet.absoluteFill}
      >
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          blurRadius={MARGIN_BLUR_RADIUS}
          style={StyleSheet.absoluteFill}
        />
        <Image
          allowDownscaling={false}
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit="fill"
          onLoad={() => setIsDecoded(true)}
          style={getPhotoFrame(traits.photoSize, crop)}
        />
        {isDecoded && (
          <SceneView
            scene={createPhotoOverlay(traits, { layers: isBare ? [] : layers, markedZone, viewBox: crop })}
            fit="cover"
          />
        )}
      </View>
      <CanvasButton
        icon="contrast-outline"
        variant={isBare ? 'brand' : 'card'}
        label={isBare ? 'Show the makeup' : 'Hide the makeup'}
        onPress={() => setIsBare(!isBare)}
      />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  unavailable: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.section,
    backgroundColor: palette.input,
  },
}));
