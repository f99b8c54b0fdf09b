import type { ReactNode } from 'react';
import { PageTitle } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { useContentStatus } from '../../state/content';
import { useTraits } from '../../state/member';
import { ContentFallback } from '../shared/content-fallback';
import { StartScanState } from '../shared/start-scan-state';
import { LookList } from './look-list';

const SKELETON_HEIGHTS = [54, 44, 250, 250];

export function LooksScreen(): ReactNode {
  const traits = useTraits();
  const contentStatus = useContentStatus();
  if (traits !== null && contentStatus === 'ready') {
    return (
      <Screen isTab isScrollable={false}>
        <LookList traits={traits} />
      </Screen>
    );
  }
  return (
    <Screen isTab>
      <PageTitle title="Looks for you" />
      {traits === null ? (
        <StartScanState
          art="makeup"
          title="Made for your face"
          message="Scan once, and see every look in your own colors, drawn on your own features."
        />
      ) : (
        <ContentFallback subject="your looks" skeletonHeights={SKELETON_HEIGHTS} />
      )}
    </Screen>
  );
}
