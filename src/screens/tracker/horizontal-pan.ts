import { Gesture, type PanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 12;

/** Returns a sideways drag that reports its position in the view, and leaves vertical drags to the scroll view. */
export function createHorizontalPan(onMove: (x: number) => void): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onUpdate(({ x }) => onMove(x));
}
