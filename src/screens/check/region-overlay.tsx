import { SKIN_REGIONS, type CheckGeometry, type SkinRegion } from '@tonelle/engine/schemas/skin-check';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import { curveCatmullRomClosed, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const METRIC_REGIONS: Record<Metric, readonly SkinRegion[]> = {
  hydration: ['cheeks', 'nose', 'forehead'],
  texture: ['cheeks'],
  pores: ['nose', 'cheeks'],
  aging: ['underEyes', 'forehead'],
};
/** As a fraction of the distance between the eyes, which is constant on screen. */
const STROKE_WIDTH_RATIO = 0.012;
const OVERLAY_COLOR = '#FFFFFF';

const drawOutline = line().curve(curveCatmullRomClosed);

/** Outlines every measured region, and fills those that `metric` reads. */
export function RegionOverlay({ geometry, metric }: { geometry: CheckGeometry; metric: Metric }): ReactNode {
  const { photoSize, eyeCenters, regions } = geometry;
  const strokeWidth = STROKE_WIDTH_RATIO * (eyeCenters[1][0] - eyeCenters[0][0]);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${photoSize.width} ${photoSize.height}`}
      style={StyleSheet.absoluteFill}
    >
      {SKIN_REGIONS.filter((region) => regions[region].length > 0).map((region) => {
        const isRead = METRIC_REGIONS[metric].includes(region);
        return (
          <Path
            key={region}
            d={regions[region].map((polygon) => drawOutline(polygon)).join('')}
            fill={OVERLAY_COLOR}
            fillOpacity={isRead ? 0.22 : 0}
            stroke={OVERLAY_COLOR}
            strokeOpacity={isRead ? 1 : 0.45}
            strokeWidth={strokeWidth}
            strokeDasharray={[2 * strokeWidth, 2 * strokeWidth]}
          />
        );
      })}
    </Svg>
  );
}
