import { filterGoalsForAge } from '@tonelle/engine/members/age-rules';
import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { DEFAULT_REMINDER_TIME, DEFAULT_RESCAN_WEEKS } from '@tonelle/engine/schemas/profile';
import type { AgeBand, Goal, SkillLevel } from '@tonelle/engine/schemas/vocabulary';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  AgeBandQuestion,
  findFirstNameError,
  FirstNameField,
  GoalsQuestion,
  SkillLevelQuestion,
} from '../../components/profile-questions';
import { SilkBackdrop } from '../../components/silk-backdrop';
import { StepHeading } from '../../components/step-heading';
import { ArtFan, type ArtSet } from '../../components/ui/art-fan';
import { Button } from '../../components/ui/button';
import { ConfirmDialog } from '../../components/ui/confirm-dialog';
import { NavigationHeader } from '../../components/ui/headers';
import { StepProgress } from '../../components/ui/progress';
import { Reveal } from '../../components/ui/reveal';
import { Screen } from '../../components/ui/screen';
import { Emphasis } from '../../components/ui/text';
import { AlwaysDark } from '../../components/ui/theme';
import { useHardwareBack } from '../../components/ui/use-hardware-back';
import { useRecordWriter } from '../../state/records';
import { useSignOut } from '../../state/session';
import { ConsentCheckbox, PhotoUseCard } from './consent-step';
import { PermissionsStep } from './permissions-step';

const MIN_ART_WINDOW_HEIGHT = 800;

interface OnboardingStep {
  title: ReactNode;
  message: string;
  body: ReactNode;
  isComplete: boolean;
  /** Fills the space below a short step on a tall phone. */
  art?: ArtSet;
  /** Stays in view above the button. */
  footer?: ReactNode;
}

export function OnboardingScreen(): ReactNode {
  const { saveRecord } = useRecordWriter();
  const signOut = useSignOut();
  const [stepIndex, setStepIndex] = useState(0);
  const [isLeaving, setIsLeaving] = useState(false);
  const [firstName, setFirstName] = useState('');
  const [ageBand, setAgeBand] = useState<AgeBand | null>(null);
  const [skillLevel, setSkillLevel] = useState<SkillLevel | null>(null);
  const [goals, setGoals] = useState<Goal[]>([]);
  const [hasConsented, setHasConsented] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const isArtVisible = height / fontScale >= MIN_ART_WINDOW_HEIGHT;

  const showPreviousStep = (): void => (stepIndex === 0 ? setIsLeaving(true) : setStepIndex(stepIndex - 1));
  useHardwareBack(stepIndex === 0 ? null : showPreviousStep);

  const steps: OnboardingStep[] = [
    {
      title: (
        <>
          A little about <Emphasis>you</Emphasis>
        </>
      ),
      message: 'Skin needs change with age, so your routine does too.',
      body: (
        <>
          <FirstNameField value={firstName} onChange={setFirstName} />
          <AgeBandQuestion value={ageBand} onChange={setAgeBand} />
        </>
      ),
      isComplete: ageBand !== null && findFirstNameError(firstName) === null,
      art: 'skincare',
    },
    {
      title: (
        <>
          Where are you <Emphasis>starting</Emphasis>?
        </>
      ),
      message: 'This sets the length of your routine and your first lessons.',
      body: <SkillLevelQuestion value={skillLevel} onChange={setSkillLevel} />,
      isComplete: skillLevel !== null,
      art: 'makeup',
    },
    {
      title: (
        <>
          What would you <Emphasis>love</Emphasis>?
        </>
      ),
      message: 'Choose as many goals as you like. You can change them later.',
      body: ageBand && <GoalsQuestion ageBand={ageBand} value={goals} onChange={setGoals} />,
      isComplete: true,
    },
    {
      title: (
        <>
          Your face stays <Emphasis>yours</Emphasis>
        </>
      ),
      message: 'Here is what happens to the photos you take.',
      body: <PhotoUseCard />,
      footer: <ConsentCheckbox hasConsented={hasConsented} onChange={setHasConsented} />,
      isComplete: hasConsented,
    },
    {
      title: (
        <>
          Nearly <Emphasis>there</Emphasis>
        </>
      ),
      message: 'Each of these is optional, and Tonelle works without it.',
      body: <PermissionsStep />,
      isComplete: true,
      art: 'color',
    },
  ];
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;

  /** The route guard opens the scan once the profile exists. */
  async function saveProfile(): Promise<void> {
    if (ageBand === null || skillLevel === null) return;
    const now = new Date().toISOString();
    await saveRecord('profile', SINGLETON_ID, {
      firstName,
      ageBand,
      skillLevel,
      goals: filterGoalsForAge(goals, ageBand),
      rescanWeeks: DEFAULT_RESCAN_WEEKS,
      reminderTime: DEFAULT_REMINDER_TIME,
      photoConsentAt: now,
      createdAt: now,
    });
  }

  return (
    <AlwaysDark>
      <Screen
        scrollKey={stepIndex}
        backdrop={<SilkBackdrop />}
        header={<NavigationHeader onLeadingPress={showPreviousStep} />}
        footer={
          <>
            {step?.footer}
            <Button
              label={isLastStep ? 'Continue to your scan' : 'Continue'}
              disabled={!step?.isComplete}
              onPress={isLastStep ? () => void saveProfile() : () => setStepIndex(stepIndex + 1)}
            />
          </>
        }
      >
        <StepProgress stepIndex={stepIndex} stepCount={steps.length} />
        <StepHeading title={step?.title} message={step?.message} />
        {step?.body}
        {isArtVisible && step?.art && (
          <Reveal index={2} style={styles.art}>
            <ArtFan art={step.art} maxWidth={250} />
          </Reveal>
        )}
      </Screen>
      <ConfirmDialog
        isVisible={isLeaving}
        title="Sign out?"
        message="Your answers so far won’t be kept."
        confirmLabel="Sign out"
        onConfirm={() => void signOut()}
        onCancel={() => setIsLeaving(false)}
      />
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({ art: { flexGrow: 1, justifyContent: 'center' } });
