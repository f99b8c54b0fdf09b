import { formatCount } from '@tonelle/engine/text/format-number';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '../../components/ui/notice';
import { useProposalReview } from '../../state/routine-review';

export function ProposalPrompt(): ReactNode {
  const { proposals } = useProposalReview();
  if (proposals.length === 0) return null;
  return (
    <Notice
      icon="sparkles-outline"
      title="Ideas for your routine"
      message={`Your latest profile suggests ${formatCount(proposals.length, 'change')}. Nothing changes until you say so.`}
      action={{ label: 'Review suggestions', onPress: () => router.push('/routine/review') }}
    />
  );
}
