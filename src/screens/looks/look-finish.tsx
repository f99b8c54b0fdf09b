import type { GeneratedLook } from '@tonelle/engine/looks/generate-look';
import type { ReactNode } from 'react';
import { Notice } from '../../components/ui/notice';
import { CanvasCaption } from './canvas-caption';

export function LookFinish({ look }: { look: GeneratedLook }): ReactNode {
  return (
    <>
      <CanvasCaption
        overline="All done"
        title="That’s the look"
        text="Step back from the mirror and soften any edge that catches your eye."
      />
      <Notice isStatic icon="time-outline" title="Make it last" message={look.setting} />
    </>
  );
}
