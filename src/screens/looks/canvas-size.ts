import { clampValue } from '@tonelle/engine/math/scalar';
import type { ImageSize } from '@tonelle/engine/schemas/primitives';
import { useWindowDimensions } from 'react-native';
import { SCREEN_INSET } from '../../constants/tokens';

const MIN_HEIGHT = 260;
const MAX_HEIGHT_TO_WIDTH = 1.1;
const WINDOW_HEIGHT_FRACTION = 0.385;

/** Returns the size of a screen's main drawing, which leaves room for the text below it. */
export function useCanvasSize(): ImageSize {
  const window = useWindowDimensions();
  const width = window.width - 2 * SCREEN_INSET;
  return {
    width,
    height: Math.round(
      clampValue(window.height * WINDOW_HEIGHT_FRACTION, MIN_HEIGHT, width * MAX_HEIGHT_TO_WIDTH),
    ),
  };
}
