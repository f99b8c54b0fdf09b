import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/empty-state';
import { useContentStatus } from '../../state/content';
import { ContentFallback } from '../shared/content-fallback';

/** Replaces the member's palette while content is loading, unreachable, or no longer has their archetype. */
export function MissingPalette(): ReactNode {
  if (useContentStatus() !== 'ready')
    return <ContentFallback subject="your palette" skeletonHeights={[96, 220]} />;
  return (
    <EmptyState
      icon="color-palette-outline"
      title="This palette isn’t available"
      message="Your result is saved, and its colors will return here if it’s published again. Until then you can choose another."
      action={{ label: 'Choose a palette', onPress: () => router.push('/trait/archetypeId') }}
    />
  );
}
