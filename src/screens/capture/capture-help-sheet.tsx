import { convertUnitsInText } from '@tonelle/engine/members/units';
import type { CaptureKind } from '@tonelle/engine/schemas/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconLine } from '../../components/icon-line';
import { Button } from '../../components/ui/button';
import { Sheet } from '../../components/ui/sheet';
import { SPACE } from '../../constants/tokens';
import { usePreferences } from '../../state/member';
import { CaptureIllustration } from './capture-illustration';
import { CAPTURE_INSTRUCTIONS } from './capture-text';

interface CaptureHelpSheetProps {
  kind: CaptureKind;
  isVisible: boolean;
  onDismiss: () => void;
}

export function CaptureHelpSheet({ kind, isVisible, onDismiss }: CaptureHelpSheetProps): ReactNode {
  const { units } = usePreferences();
  return (
    <Sheet
      title="For a good photo"
      isVisible={isVisible}
      onDismiss={onDismiss}
      footer={<Button label="Got it" onPress={onDismiss} />}
    >
      <CaptureIllustration kind={kind} style={styles.illustration} />
      {CAPTURE_INSTRUCTIONS[kind].tips.map((tip) => (
        <IconLine key={tip} icon="checkmark-circle-outline" text={convertUnitsInText(tip, units)} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 168, alignSelf: 'center', marginBottom: SPACE.sm },
});
