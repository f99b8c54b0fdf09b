import type { ImageSize } from '@tonelle/engine/schemas/primitives';
import { useWindowDimensions } from 'react-native';
import { SCREEN_INSET } from '../../constants/tokens';

const MAX_HEIGHT_TO_WIDTH = 1.1;
const MAX_WINDOW_HEIGHT_FRACTION = 0.42;

/** Returns the size of a screen's main drawing, which leaves room for the text below it. */
export function useCanvasSize(): ImageSize {
  const window = useWindowDimensions();
  const width = window.width - 2 * SCREEN_INSET;
  return {
    width,
    height: Math.round(Math.min(width * MAX_HEIGHT_TO_WIDTH, window.height * MAX_WINDOW_HEIGHT_FRACTION)),
  };
}
