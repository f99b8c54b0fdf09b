import type { CaptureErrorCode, CaptureKind } from '@tonelle/engine/schemas/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/ui/text';
import { useAnnouncement } from '../../components/ui/use-announcement';
import { NARROW_SCREEN_WIDTH } from '../../constants/tokens';
import { TEXT_STYLES } from '../../constants/typography';
import { CAPTURE_INSTRUCTIONS, getErrorGuidance, type Guidance } from './capture-text';

const CHECKING_GUIDANCE: Guidance = { title: 'Checking your photo', message: 'Light, focus and framing.' };
const CROP_MESSAGE = 'Drag and zoom your photo to fill the guide, or cancel and choose another.';
/** The caption shares a fixed screen with the viewfinder; the tips sheet scales without a limit of its own. */
const MAX_FONT_SCALE = 1.3;

interface CaptureCaptionProps {
  kind: CaptureKind;
  errorCode: CaptureErrorCode | null;
  isChecking: boolean;
  isCropping: boolean;
}

/** The instruction below the viewfinder, replaced by guidance after a refusal. */
export function CaptureCaption({ kind, errorCode, isChecking, isCropping }: CaptureCaptionProps): ReactNode {
  const { width } = useWindowDimensions();
  const idleGuidance = errorCode ? getErrorGuidance(kind, errorCode) : CAPTURE_INSTRUCTIONS[kind];
  const guidance = isChecking ? CHECKING_GUIDANCE : idleGuidance;
  const message = isCropping && !isChecking ? CROP_MESSAGE : guidance.message;

  useAnnouncement(`${guidance.title}. ${message}`);

  return (
    <View>
      <Text
        role="heading"
        variant={width < NARROW_SCREEN_WIDTH ? 'subheading' : 'heading'}
        color={errorCode ? 'danger' : 'text'}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {guidance.title}
      </Text>
      <Text
        variant="small"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines are reserved, so that the viewfinder keeps its size when the message changes.
  message: { minHeight: 2 * TEXT_STYLES.small.lineHeight, maxWidth: 290, alignSelf: 'center' },
});
