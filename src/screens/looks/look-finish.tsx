import type { GeneratedLook } from '@tonelle/engine/looks/generate-look';
import type { ReactNode } from 'react';
import { SwatchBand } from '../../components/palette/swatch-band';
import { Notice } from '../../components/ui/notice';
import { CanvasCaption } from './canvas-caption';

export function LookFinish({ look }: { look: GeneratedLook }): ReactNode {
  const shadesByName = new Map(look.steps.map(({ shade }) => [shade.name, shade]));
  return (
    <>
      <CanvasCaption
        overline="All done"
        title="That’s the look"
        text="Step back from the mirror and soften any edge that catches your eye."
      />
      <Notice isStatic icon="time-outline" title="Make it last" message={look.setting} />
      <SwatchBand title="Your shades" swatches={[...shadesByName.values()]} />
    </>
  );
}
