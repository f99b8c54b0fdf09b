import type { ScanAnswers } from '@tonelle/engine/schemas/scan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StepHeading } from '../../components/step-heading';
import { Button } from '../../components/ui/button';
import { NavigationHeader } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { Emphasis, Text } from '../../components/ui/text';
import { useHardwareBack } from '../../components/ui/use-hardware-back';
import { SPACE } from '../../constants/tokens';
import { useScanDraft } from '../../state/scan';
import { CaptureIllustration } from '../capture/capture-illustration';
import { CAPTURE_INSTRUCTIONS } from '../capture/capture-text';
import { COLOR_QUESTION_NAMES, SKIN_QUESTION_NAMES } from './question-text';
import { ScanQuestion } from './scan-question';
import type { ScanStep } from './scan-steps';
import { StageProgress } from './stage-progress';

const COLOR_CAPTURE_KINDS = ['white_balance', 'cheek', 'jaw', 'wrist'] as const;

interface StepProps {
  onContinue: () => void;
  onClose: () => void;
}

interface QuestionStepProps extends StepProps {
  step: ScanStep;
  title: string;
  questionNames: readonly (keyof ScanAnswers)[];
  children: ReactNode;
}

function QuestionStep({
  step,
  title,
  questionNames,
  onContinue,
  onClose,
  children,
}: QuestionStepProps): ReactNode {
  const { answers } = useScanDraft();
  useHardwareBack(onClose);
  return (
    <Screen
      header={<NavigationHeader title={title} leading="close" onLeadingPress={onClose} />}
      footer={
        <Button
          label="Continue"
          disabled={questionNames.some((name) => answers[name] === undefined)}
          onPress={onContinue}
        />
      }
      contentStyle={styles.content}
    >
      <StageProgress step={step} />
      {children}
      {questionNames.map((name) => (
        <ScanQuestion key={name} name={name} />
      ))}
    </Screen>
  );
}

export function ColorGuideStep(props: StepProps): ReactNode {
  return (
    <QuestionStep step="color_guide" title="Color" questionNames={COLOR_QUESTION_NAMES} {...props}>
      <StepHeading
        title={
          <>
            Now, your <Emphasis>colors</Emphasis>
          </>
        }
        message="Four quick photos, all in the same light. The paper comes first, so we can tell your skin’s color from your lamp’s."
      />
      <View style={styles.captures}>
        {COLOR_CAPTURE_KINDS.map((kind) => (
          <View key={kind} style={styles.capture}>
            <CaptureIllustration kind={kind} style={styles.illustration} />
            <Text variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.6}>
              {CAPTURE_INSTRUCTIONS[kind].name}
            </Text>
          </View>
        ))}
      </View>
    </QuestionStep>
  );
}

export function SkinQuestionsStep(props: StepProps): ReactNode {
  return (
    <QuestionStep step="skin_questions" title="Skin" questionNames={SKIN_QUESTION_NAMES} {...props}>
      <StepHeading
        title={
          <>
            How your skin <Emphasis>feels</Emphasis>
          </>
        }
        message="Three things that a photo can’t tell us."
      />
    </QuestionStep>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.xs },
  captures: { flexDirection: 'row', gap: SPACE.sm, marginBottom: SPACE.sm },
  capture: { flex: 1 },
  illustration: { marginBottom: 6 },
});
