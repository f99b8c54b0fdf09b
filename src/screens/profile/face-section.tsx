import { getMemberFace } from '@tonelle/engine/face-chart/face-chart';
import type { Traits } from '@tonelle/engine/members/traits';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ChartBackdrop } from '../../components/face-chart/chart-backdrop';
import { FaceChart } from '../../components/face-chart/face-chart';
import { SectionTitle } from '../../components/ui/headers';
import { ListGroup } from '../../components/ui/list';
import { MediaCard } from '../../components/ui/media-card';
import { FaceShapeCard } from './face-shape-card';
import { TraitRow } from './trait-row';

const THUMBNAIL_VIEW_BOX = { x: -105, y: -62, width: 210, height: 210 };
const THUMBNAIL_LAYERS = [{ zone: 'blush', hex: '#C4564F', intensity: 'bold' }] as const;

export function FaceSection({ traits }: { traits: Traits }): ReactNode {
  return (
    <>
      <SectionTitle title="Your features" />
      <FaceShapeCard traits={traits} />
      <ListGroup>
        <TraitRow name="eyeShape" traits={traits} />
      </ListGroup>
      <MediaCard
        thumbnail={
          <>
            <ChartBackdrop />
            <FaceChart face={getMemberFace(traits)} layers={THUMBNAIL_LAYERS} viewBox={THUMBNAIL_VIEW_BOX} />
          </>
        }
        title="Face guide"
        detail="Blush, contour, brows and liner"
        onPress={() => router.push('/face-guide')}
      />
    </>
  );
}
