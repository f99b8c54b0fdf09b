import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/empty-state';
import { SkeletonList } from '../../components/ui/skeleton';
import { useContentStatus } from '../../state/content';
import { useRefresh } from '../../state/sync';

/** What a screen shows in place of published content while `useContentStatus()` is not `ready`. */
export function ContentFallback({
  subject,
  skeletonHeights,
}: {
  subject: string;
  skeletonHeights?: readonly number[];
}): ReactNode {
  const status = useContentStatus();
  const { isRefreshing, onRefresh } = useRefresh();
  if (status !== 'unavailable')
    return <SkeletonList label={`Loading ${subject}`} heights={skeletonHeights} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={`We couldn’t load ${subject}`}
      message="Check your connection and try again. Once loaded, this works offline too."
      action={{ label: 'Try again', onPress: onRefresh, isLoading: isRefreshing }}
    />
  );
}
