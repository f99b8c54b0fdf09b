import type { CaptureKind } from '@tonelle/engine/schemas/vocabulary';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconLine } from '../../components/icon-line';
import { SilkBackdrop } from '../../components/silk-backdrop';
import { StepHeading } from '../../components/step-heading';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { ConfirmDialog } from '../../components/ui/confirm-dialog';
import { NavigationHeader } from '../../components/ui/headers';
import { Reveal } from '../../components/ui/reveal';
import { Screen } from '../../components/ui/screen';
import { Emphasis, Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';
import { CaptureIllustration } from '../capture/capture-illustration';

const STAGE_SUMMARIES: readonly { kind: CaptureKind; name: string; duration: string }[] = [
  { kind: 'face_shape', name: 'Shape', duration: 'About 60\u00A0s' },
  { kind: 'white_balance', name: 'Color', duration: 'About 3\u00A0min' },
  { kind: 'skin', name: 'Skin', duration: 'About 60\u00A0s' },
];

interface ScanIntroductionProps {
  /** The number of photos kept from an unfinished scan. */
  photoCount: number;
  onStart: () => void;
  onStartOver: () => void;
}

export function ScanIntroduction({ photoCount, onStart, onStartOver }: ScanIntroductionProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const footer = (
    <>
      <Button label={photoCount > 0 ? 'Continue your scan' : 'Begin'} onPress={onStart} />
      {photoCount > 0 && <Button label="Start over" variant="text" onPress={() => setIsConfirming(true)} />}
    </>
  );
  return (
    <Screen backdrop={<SilkBackdrop />} header={<NavigationHeader leading="close" />} footer={footer}>
      <StepHeading
        overline="Your face scan"
        title={
          <>
            Three steps to <Emphasis>your</Emphasis> profile
          </>
        }
      />
      <View style={styles.stages}>
        {STAGE_SUMMARIES.map(({ kind, name, duration }, index) => (
          <Reveal key={kind} index={index + 1} style={styles.stage}>
            <CaptureIllustration kind={kind} style={styles.illustration} />
            <Text variant="subheading" align="center">
              {name}
            </Text>
            <Text variant="caption" color="secondaryText" align="center">
              {duration}
            </Text>
          </Reveal>
        ))}
      </View>
      <Reveal index={4}>
        <Card style={styles.checklist}>
          <Text variant="overline" color="brand">
            Before you begin
          </Text>
          <IconLine icon="sunny-outline" text="Find soft, even light. Facing a window is best." />
          <IconLine icon="glasses-outline" text="Glasses off, hair back, and bare skin if you can." />
          <IconLine icon="document-outline" text="Have a sheet of plain white paper ready." />
        </Card>
      </Reveal>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Start over?"
        message={`The ${photoCount === 1 ? 'photo' : `${photoCount} photos`} you already took will be discarded.`}
        confirmLabel="Discard and start over"
        isDestructive
        onConfirm={onStartOver}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', gap: SPACE.sm, marginBottom: SPACE.sm },
  stage: { flex: 1 },
  illustration: { marginBottom: SPACE.sm },
  checklist: { gap: SPACE.md },
});
