import { getPoint, joinCurves } from '../face-chart/curves';
import { getPhotoCrop } from '../face-chart/photo-overlay';
import type { ViewBox } from '../face-chart/scene';
import type { Point } from '../schemas/primitives';
import type { ScanResult } from '../schemas/scan';

/** The photo fills the top of this panel, and the cloth covers the rest. Paths use its coordinates. */
export const DRAPE_PANEL_SIZE = { width: 100, height: 172 };

/** Hair to collar, in face chart coordinates. */
const PHOTO_VIEW_BOX = { x: -122, y: -152, width: 244, height: 336 };
/** Face mesh indices from one jaw corner over the chin to the other. */
const JAW_INDICES = [58, 172, 136, 150, 176, 152, 400, 379, 365, 397, 288];
const CHIN_INDEX = 152;
/** The cloth overlaps the sides of the jaw slightly, so that no background shows between them. */
const JAW_OVERLAP_RATIO = 0.05;
const SHOULDER_DROP = 9;

/** How far each fold hangs below the chin, and how far its lowest point is off center. */
const FOLDS = [
  { depth: 7, offsetX: 2 },
  { depth: 17, offsetX: -6 },
  { depth: 30, offsetX: 5 },
  { depth: 46, offsetX: -3 },
];
/** Stacked translucent crescents give a fold a soft edge without a blur filter. */
const FOLD_THICKNESSES = [1, 2, 3, 4, 5.2, 6.5];

interface DrapeGeometry {
  /** The visible part of the photo, in photo pixels. */
  crop: ViewBox;
  clothPath: string;
  shadowPaths: string[];
  highlightPaths: string[];
}

/** A negative `thickness` puts each crescent above its fold. */
function createFoldsPath([chinX, chinY]: Point, thickness: number): string {
  return FOLDS.map(({ depth, offsetX }) => {
    const halfWidth = 40 + depth * 0.5;
    const endY = chinY - 18 + depth * 0.2;
    // A symmetric cubic curve reaches three quarters of the way to its control points.
    const getControlY = (lowestY: number): number => endY + (lowestY - endY) / 0.75;
    const foldY = getControlY(chinY + depth);
    const edgeY = getControlY(chinY + depth + thickness);
    const leftX = chinX + offsetX - halfWidth * 0.5;
    const rightX = chinX + offsetX + halfWidth * 0.5;
    const start = `${chinX - halfWidth} ${endY}`;
    return `M${start}C${leftX} ${foldY} ${rightX} ${foldY} ${chinX + halfWidth} ${endY}C${rightX} ${edgeY} ${leftX} ${edgeY} ${start}Z`;
  }).join('');
}

/** Fits a cloth along the member's own jawline, as a color analyst holds one under the chin. */
export function createDrapeGeometry(scan: Pick<ScanResult, 'landmarks' | 'photoSize'>): DrapeGeometry {
  const { width, height } = DRAPE_PANEL_SIZE;
  const crop = getPhotoCrop(scan, PHOTO_VIEW_BOX);
  const scale = width / crop.width;
  const limitToPhoto = (y: number): number => Math.min(y, crop.height * scale);
  const getEdgePoint = (landmarkIndex: number): Point => {
    const [x, y] = getPoint(scan.landmarks, landmarkIndex);
    return [(x - crop.x) * scale, limitToPhoto((y - crop.y) * scale)];
  };

  const chin = getEdgePoint(CHIN_INDEX);
  const jawline = JAW_INDICES.map(getEdgePoint).map(([x, y]): Point => [
    x + (chin[0] - x) * JAW_OVERLAP_RATIO,
    y,
  ]);
  const leftCorner = getPoint(jawline, 0);
  const rightCorner = getPoint(jawline, jawline.length - 1);
  const leftShoulder: Point = [Math.min(0, leftCorner[0]), limitToPhoto(leftCorner[1] + SHOULDER_DROP)];
  const rightShoulder: Point = [
    Math.max(width, rightCorner[0]),
    limitToPhoto(rightCorner[1] + SHOULDER_DROP),
  ];
  return {
    crop,
    clothPath: joinCurves([[0, height], leftShoulder], jawline, [rightShoulder, [width, height]]),
    shadowPaths: FOLD_THICKNESSES.map((thickness) => createFoldsPath(chin, -thickness)),
    highlightPaths: FOLD_THICKNESSES.map((thickness) => createFoldsPath(chin, thickness)),
  };
}
