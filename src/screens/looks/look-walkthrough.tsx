import { generateLook, type GeneratedStep } from '@tonelle/engine/looks/generate-look';
import type { Traits } from '@tonelle/engine/members/traits';
import { LOOK_ZONE_LABELS, type LookTemplate } from '@tonelle/engine/schemas/look-template';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { ButtonPair } from '../../components/ui/button-pair';
import { NavigationHeader } from '../../components/ui/headers';
import { navigateBack } from '../../components/ui/navigate-back';
import { StepProgress } from '../../components/ui/progress';
import { Reveal } from '../../components/ui/reveal';
import { Screen } from '../../components/ui/screen';
import { useAnnouncement } from '../../components/ui/use-announcement';
import { useHardwareBack } from '../../components/ui/use-hardware-back';
import { SPACE } from '../../constants/tokens';
import { useWearer } from '../../state/looks';
import { FavoriteButton } from './favorite-button';
import { LookFinish } from './look-finish';
import { LookOverview } from './look-overview';
import { MakeupCanvas } from './makeup-canvas';
import { StepDetails } from './step-details';
import { SwipeArea } from './swipe-area';

const OVERVIEW_INDEX = -1;

function getNextLabel(pageIndex: number, steps: GeneratedStep[]): string {
  if (pageIndex === OVERVIEW_INDEX) return 'Start this look';
  const nextStep = steps[pageIndex + 1];
  return nextStep ? `Next: ${LOOK_ZONE_LABELS[nextStep.zone].toLowerCase()}` : 'Finish';
}

/** A look's pages: the overview at index -1, one page per step, and the finished face after the last step. */
export function LookWalkthrough({ template, traits }: { template: LookTemplate; traits: Traits }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const wearer = useWearer(traits);
  const look = useMemo(() => generateLook(template, wearer), [template, wearer]);
  const scrollRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(OVERVIEW_INDEX);
  const stepCount = look.steps.length;
  const step = look.steps[pageIndex];
  const isOverview = pageIndex === OVERVIEW_INDEX;
  const isFinished = pageIndex >= stepCount;

  function showPage(index: number): void {
    if (index < OVERVIEW_INDEX || index > stepCount) return;
    setPageIndex(index);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }
  useAnnouncement(step ? `Step ${pageIndex + 1} of ${stepCount}. ${step.title}` : null);
  useHardwareBack(isOverview ? null : () => showPage(OVERVIEW_INDEX));

  return (
    <Screen
      scrollRef={scrollRef}
      contentStyle={styles.content}
      header={<NavigationHeader title={template.title} action={<FavoriteButton template={template} />} />}
      footer={
        <ButtonPair
          secondary={
            isOverview
              ? null
              : {
                  label: 'Back',
                  accessibilityLabel: 'Back one step',
                  onPress: () => showPage(Math.min(pageIndex, stepCount) - 1),
                }
          }
          primary={
            isFinished
              ? { label: 'Done', onPress: navigateBack }
              : { label: getNextLabel(pageIndex, look.steps), onPress: () => showPage(pageIndex + 1) }
          }
        />
      }
    >
      <SwipeArea onSwipe={(direction) => showPage(pageIndex + direction)} style={styles.page}>
        <MakeupCanvas
          traits={traits}
          layers={step ? look.layers.slice(0, pageIndex + 1) : look.layers}
          markedZone={step}
          backdropHex={look.backdropHex}
          description={
            step
              ? `with the ${LOOK_ZONE_LABELS[step.zone].toLowerCase()} marked`
              : `wearing ${template.title}`
          }
        />
        {!isOverview && <StepProgress stepIndex={Math.min(pageIndex, stepCount - 1)} stepCount={stepCount} />}
        <Reveal key={pageIndex} style={styles.page}>
          {isOverview && <LookOverview template={template} look={look} onSelectStep={showPage} />}
          {step && <StepDetails traits={traits} step={step} stepIndex={pageIndex} stepCount={stepCount} />}
          {isFinished && <LookFinish look={look} />}
        </Reveal>
      </SwipeArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.xs },
  page: { flexGrow: 1, gap: SPACE.md },
});
