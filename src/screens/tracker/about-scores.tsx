import { METRIC_LABELS } from '@tonelle/engine/schemas/labels';
import { VERDICT_THRESHOLD_POINTS } from '@tonelle/engine/tracker/verdict';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { IconLine } from '../../components/icon-line';
import { ListGroup, ListRow } from '../../components/ui/list';
import { Sheet } from '../../components/ui/sheet';
import { Text } from '../../components/ui/text';
import { useVisibleMetrics } from '../../state/tracker';
import { NewBaselineDialog } from './new-baseline-dialog';
import { METRIC_EXPLANATIONS, SCORE_DISCLAIMER } from './tracker-text';

export function ScoreDisclaimer(): ReactNode {
  return (
    <Text variant="caption" color="secondaryText" align="center">
      {SCORE_DISCLAIMER}
    </Text>
  );
}

export function MetricExplanations({ title }: { title?: string }): ReactNode {
  return (
    <ListGroup title={title}>
      {useVisibleMetrics().map((metric) => (
        <ListRow
          key={metric}
          icon={METRIC_EXPLANATIONS[metric].icon}
          title={METRIC_LABELS[metric]}
          detail={METRIC_EXPLANATIONS[metric].text}
        />
      ))}
    </ListGroup>
  );
}

export function AboutScores(): ReactNode {
  const [overlay, setOverlay] = useState<'explanation' | 'baseline' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  return (
    <>
      <ListGroup title="About your scores">
        <ListRow
          icon="help-circle-outline"
          title="How scores work"
          onPress={() => setOverlay('explanation')}
        />
        <ListRow
          icon="flag-outline"
          title="Start a new baseline"
          detail="For a new home, lamp or phone"
          onPress={() => setOverlay('baseline')}
        />
      </ListGroup>
      <ScoreDisclaimer />
      <Sheet title="How scores work" isVisible={overlay === 'explanation'} onDismiss={closeOverlay}>
        <Text color="secondaryText">{SCORE_DISCLAIMER}</Text>
        <MetricExplanations />
        <IconLine
          icon="flag-outline"
          text="Your first good check is your baseline. A check in very different light is kept, but not counted."
        />
        <IconLine
          icon="analytics-outline"
          text="A few points from day to day is normal. Trust the 7-day average."
        />
        <IconLine
          icon="person-outline"
          text="Freckles, stubble and your camera all shift where a score sits, so compare only with yourself."
        />
        <IconLine
          icon="flask-outline"
          text={`A verdict compares the two weeks before a switch with the third and fourth week after it. It takes ${VERDICT_THRESHOLD_POINTS} points to call.`}
        />
      </Sheet>
      <NewBaselineDialog
        isVisible={overlay === 'baseline'}
        onClose={closeOverlay}
        onRequested={() => router.push('/check/new')}
      />
    </>
  );
}
