import type { ViewBox } from '@tonelle/engine/face-chart/scene';
import type { ImageSize } from '@tonelle/engine/schemas/primitives';
import type { ImageStyle } from 'react-native';

type PhotoFrame = Pick<ImageStyle, 'position' | 'left' | 'top' | 'width' | 'height'>;

/** Returns the style that positions a photo so that `crop`, in photo pixels, fills its parent. */
export function getPhotoFrame(photoSize: ImageSize, crop: ViewBox): PhotoFrame {
  return {
    position: 'absolute',
    left: `${(-100 * crop.x) / crop.width}%`,
    top: `${(-100 * crop.y) / crop.height}%`,
    width: `${(100 * photoSize.width) / crop.width}%`,
    height: `${(100 * photoSize.height) / crop.height}%`,
  };
}
