import { DARK_PALETTE, LIGHT_PALETTE } from '@tonelle/engine/design/palette';
import { clampValue } from '@tonelle/engine/math/scalar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../components/ui/icon';
import { Text } from '../../components/ui/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/tokens';
import { createHorizontalPan } from '../tracker/horizontal-pan';
import { usePhotoFrame } from './aligned-photo';

const ACCESSIBILITY_STEP = 0.25;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function SideLabel({ text, side }: { text: string; side: 'left' | 'right' }): ReactNode {
  return (
    <View style={[styles.label, { [side]: SPACE.md }]}>
      <Text variant="overline" maxFontSizeMultiplier={1.3} style={styles.labelText}>
        {text}
      </Text>
    </View>
  );
}

/** Shows `before` to the left of a draggable divider and `after` to its right. Each is an `AlignedPhoto`. */
export function BeforeAfterSlider({ before, after }: { before: ReactNode; after: ReactNode }): ReactNode {
  const frame = usePhotoFrame();
  const [fraction, setFraction] = useState(0.5);
  const moveDivider = (nextFraction: number): void => setFraction(clampValue(nextFraction, 0, 1));
  const dividerX = fraction * frame.width;

  return (
    <GestureDetector gesture={createHorizontalPan((x) => moveDivider(x / frame.width))} touchAction="pan-y">
      <View
        accessible
        // iOS maps role="slider" to no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label="Divider between the two photos"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * fraction)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveDivider(
            fraction + (nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP),
          )
        }
        collapsable={false}
        style={[styles.slider, frame]}
      >
        {after}
        <View style={[styles.before, { width: dividerX }]}>{before}</View>
        <SideLabel text="Before" side="left" />
        <SideLabel text="After" side="right" />
        <View style={[styles.divider, { left: dividerX - MIN_TOUCH_SIZE / 2 }]}>
          <View style={styles.line} />
          <View style={styles.handle}>
            <Icon name="code" tint={LIGHT_PALETTE.text} />
          </View>
          <View style={styles.line} />
        </View>
      </View>
    </GestureDetector>
  );
}

// These parts lie on photos, so they do not follow the theme.
const styles = StyleSheet.create({
  slider: { alignSelf: 'center' },
  before: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  divider: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: LIGHT_PALETTE.card },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: LIGHT_PALETTE.card,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.25)',
  },
  label: {
    position: 'absolute',
    bottom: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_PALETTE.scrim,
  },
  labelText: { color: DARK_PALETTE.text },
});
