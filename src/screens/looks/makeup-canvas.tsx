import { getMemberFace } from '@tonelle/engine/face-chart/face-chart';
import { getZoneViewBox } from '@tonelle/engine/face-chart/framing';
import type { MakeupLayer, ZoneTarget } from '@tonelle/engine/face-chart/makeup/layer';
import type { Traits } from '@tonelle/engine/members/traits';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartBackdrop } from '../../components/face-chart/chart-backdrop';
import { FaceChart } from '../../components/face-chart/face-chart';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { RADIUS, SPACE } from '../../constants/tokens';
import { CanvasButton } from './canvas-button';
import { useCanvasSize } from './canvas-size';
import { PaintedPhoto } from './painted-photo';

const SURFACE_OPTIONS = [
  { value: 'chart', label: 'Face chart' },
  { value: 'photo', label: 'My photo' },
] as const;

interface MakeupCanvasProps {
  traits: Traits;
  layers: readonly MakeupLayer[];
  markedZone?: ZoneTarget;
  backdropHex?: string;
  /** Completes "Your face chart" or "Your photo" for screen readers. */
  description: string;
  initialEyes?: 'open' | 'closed';
}

/** Makeup on the member's face chart or, at their choice, on their scan photo. */
export function MakeupCanvas({
  traits,
  layers,
  markedZone,
  backdropHex,
  description,
  initialEyes = 'closed',
}: MakeupCanvasProps): ReactNode {
  const size = useCanvasSize();
  const [surface, setSurface] = useState<'chart' | 'photo'>('chart');
  const [eyes, setEyes] = useState(initialEyes);
  const viewBox = getZoneViewBox(markedZone?.zone, size.width / size.height);

  return (
    <View style={[styles.canvas, size]}>
      <ChartBackdrop hex={backdropHex} />
      {surface === 'chart' ? (
        <>
          <FaceChart
            face={getMemberFace(traits)}
            eyes={eyes}
            layers={layers}
            markedZone={markedZone}
            viewBox={viewBox}
            accessibilityLabel={`Your face chart ${description}`}
            style={{ width: size.width }}
          />
          <CanvasButton
            icon={eyes === 'open' ? 'eye-off-outline' : 'eye-outline'}
            label={eyes === 'open' ? 'Show eyes closed' : 'Show eyes open'}
            onPress={() => setEyes(eyes === 'open' ? 'closed' : 'open')}
          />
        </>
      ) : (
        <PaintedPhoto
          traits={traits}
          layers={layers}
          markedZone={markedZone}
          viewBox={viewBox}
          accessibilityLabel={`Your photo ${description}`}
        />
      )}
      <View style={styles.surfaceControl}>
        <SegmentedControl
          label="Show the makeup on"
          options={SURFACE_OPTIONS}
          value={surface}
          onChange={setSurface}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { borderRadius: RADIUS.xl, overflow: 'hidden' },
  surfaceControl: { position: 'absolute', bottom: SPACE.xs, alignSelf: 'center' },
});
