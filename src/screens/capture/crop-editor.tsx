import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Photo } from '../../state/captures';
import { fitFrame, getCropRectangle, type CropView } from './frame-geometry';

interface CropEditorProps {
  photo: Photo;
  view: CropView;
  frameWidth: number;
  onViewChange: (update: (view: CropView) => CropView) => void;
}

/** Fills the frame with a gallery photo that the member drags and pinches into place. */
export function CropEditor({ photo, view, frameWidth, onViewChange }: CropEditorProps): ReactNode {
  const crop = getCropRectangle(photo, view);
  const scale = frameWidth / crop.width;

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      onViewChange(({ centerX, centerY, zoom }) => {
        const pixelsPerPoint = fitFrame(photo).width / zoom / frameWidth;
        return {
          centerX: centerX - changeX * pixelsPerPoint,
          centerY: centerY - changeY * pixelsPerPoint,
          zoom,
        };
      }),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      onViewChange((current) => ({ ...current, zoom: current.zoom * scaleChange })),
    );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View
          style={[
            styles.photo,
            {
              left: -crop.x * scale,
              top: -crop.y * scale,
              width: photo.width * scale,
              height: photo.height * scale,
            },
          ]}
        >
          <Image
            source={{ uri: photo.uri }}
            cachePolicy="none"
            accessibilityLabel="Your photo"
            style={StyleSheet.absoluteFill}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ photo: { position: 'absolute', pointerEvents: 'none' } });
