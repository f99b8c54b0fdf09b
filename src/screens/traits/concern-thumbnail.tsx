import type { ConcernType } from '@tonelle/engine/schemas/vocabulary';
import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { FaceWithZone, ThumbnailFrame } from './thumbnail-parts';
import { CONCERN_ZONES, THUMBNAIL_SIZE } from './thumbnail-paths';

/** Shows where a concern typically appears. */
export function ConcernThumbnail({ type }: { type: ConcernType }): ReactNode {
  return (
    <ThumbnailFrame>
      <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
        <FaceWithZone zone={CONCERN_ZONES[type]} />
      </Svg>
    </ThumbnailFrame>
  );
}
