import type { Swatch } from '../schemas/archetype';
import type { ScanResult } from '../schemas/scan';

/** The member for whom a look is generated. */
export interface Wearer extends Pick<
  ScanResult,
  'coloring' | 'faceShape' | 'eyeShape' | 'skinType' | 'concerns'
> {
  /** The archetype's swatches. Neutral defaults stand in for any role that it lacks. */
  palette: readonly Swatch[];
}
