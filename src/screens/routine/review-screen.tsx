import { listStepCautions } from '@tonelle/engine/routine/cautions';
import type { RoutineProposal } from '@tonelle/engine/routine/proposals';
import { PERIOD_LABELS } from '@tonelle/engine/schemas/labels';
import { formatCount } from '@tonelle/engine/text/format-number';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { EmptyState } from '../../components/ui/empty-state';
import { NavigationHeader, PageTitle } from '../../components/ui/headers';
import { RowDecoration } from '../../components/ui/large-text';
import { CheckMark } from '../../components/ui/marks';
import { navigateBack } from '../../components/ui/navigate-back';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { showToast } from '../../components/ui/toast';
import { Touchable } from '../../components/ui/touchable';
import { SPACE } from '../../constants/tokens';
import { useContent, useContentStatus } from '../../state/content';
import { useProposalReview } from '../../state/routine-review';
import { ContentFallback } from '../shared/content-fallback';
import { formatWeekdays } from './routine-text';
import { StepThumbnail } from './step-thumbnail';

const KIND_LABELS: Record<RoutineProposal['kind'], string> = { add: 'Add', replace: 'Swap', pause: 'Pause' };

interface ProposalCardProps {
  proposal: RoutineProposal;
  isAccepted: boolean;
  onPress: () => void;
}

function ProposalCard({ proposal, isAccepted, onPress }: ProposalCardProps): ReactNode {
  const { kind, currentStep, proposedStep, otherPeriodStep, explanation } = proposal;
  const { products } = useContent();
  const overline = `${KIND_LABELS[kind]} · ${otherPeriodStep ? 'AM and PM' : PERIOD_LABELS[proposedStep.period]}`;
  const name = proposedStep.product?.name ?? proposedStep.title;
  const detail =
    kind === 'replace' && currentStep?.product
      ? `In place of ${currentStep.product.name}`
      : formatWeekdays(proposedStep.weekdays);
  const cautions = kind === 'pause' ? [] : listStepCautions(proposedStep, products);

  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        label={[overline, name, detail, explanation, ...cautions].join(', ')}
        aria-checked={isAccepted}
        onPress={onPress}
        style={styles.body}
      >
        <View style={styles.summary}>
          <RowDecoration>
            <StepThumbnail product={proposedStep.product} size={64} />
          </RowDecoration>
          <View style={styles.fill}>
            <Text variant="overline" color="brand">
              {overline}
            </Text>
            <Text variant="label">{name}</Text>
            <Text variant="caption" color="secondaryText">
              {detail}
            </Text>
          </View>
          <CheckMark isChecked={isAccepted} />
        </View>
        <Text variant="small" color="secondaryText">
          {explanation}
        </Text>
        {cautions.length > 0 && (
          <Text variant="small" color="warning">
            {cautions.join(' ')}
          </Text>
        )}
      </Touchable>
    </Card>
  );
}

function NoProposals(): ReactNode {
  if (useContentStatus() !== 'ready') return <ContentFallback subject="your suggestions" />;
  return (
    <EmptyState
      art="skincare"
      title="Your routine is up to date"
      message="We’ll look at it again after your next scan."
      action={{ label: 'Open your routine', onPress: () => router.dismissTo('/routine') }}
    />
  );
}

export function ReviewScreen(): ReactNode {
  const { proposals, answerProposals } = useProposalReview();
  const [declinedIds, setDeclinedIds] = useState<string[]>([]);
  const acceptedProposals = proposals.filter(({ proposedStep }) => !declinedIds.includes(proposedStep.id));

  function toggleProposal(stepId: string): void {
    setDeclinedIds(
      declinedIds.includes(stepId) ? declinedIds.filter((id) => id !== stepId) : [...declinedIds, stepId],
    );
  }

  function submitAnswer(answer: readonly RoutineProposal[]): void {
    navigateBack();
    answerProposals(answer);
    showToast(answer.length > 0 ? 'Your routine is updated' : 'Your routine stays as it is');
  }

  if (proposals.length === 0) {
    return (
      <Screen header={<NavigationHeader />}>
        <NoProposals />
      </Screen>
    );
  }

  const footer = (
    <>
      {acceptedProposals.length > 0 && (
        <Button
          label={`Apply ${formatCount(acceptedProposals.length, 'change')}`}
          onPress={() => submitAnswer(acceptedProposals)}
        />
      )}
      <Button label="Keep my routine as it is" variant="text" onPress={() => submitAnswer([])} />
    </>
  );
  return (
    <Screen header={<NavigationHeader />} footer={footer}>
      <PageTitle overline="For your skin now" title="A few ideas" />
      <Text color="secondaryText">
        Keep the ones you like. Everything else in your routine stays as you set it.
      </Text>
      {proposals.map((proposal) => (
        <ProposalCard
          key={proposal.proposedStep.id}
          proposal={proposal}
          isAccepted={acceptedProposals.includes(proposal)}
          onPress={() => toggleProposal(proposal.proposedStep.id)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { gap: SPACE.sm, padding: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
});
