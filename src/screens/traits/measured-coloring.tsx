import type { Coloring } from '@tonelle/engine/schemas/scan';
import type { ReactNode } from 'react';
import { SwatchBand } from '../../components/palette/swatch-band';
import { Card } from '../../components/ui/card';

/** The colors that the scan read from the member's photos. */
export function MeasuredColoring({ coloring }: { coloring: Coloring }): ReactNode {
  const swatches = [
    { name: 'Skin', hex: coloring.skinHex },
    { name: 'Lips', hex: coloring.lipHex },
    { name: 'Eyes', hex: coloring.eyeHex },
    ...(coloring.hairHex === null ? [] : [{ name: 'Hair', hex: coloring.hairHex }]),
  ];
  return (
    <Card>
      <SwatchBand title="What your scan saw" swatches={swatches} />
    </Card>
  );
}
