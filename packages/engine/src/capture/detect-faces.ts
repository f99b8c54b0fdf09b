import type { Point } from '../schemas/primitives';
import { computeSigmoid, createInputTensor, findOutput, type ModelRunner } from './model-runner';
import { getArea, intersectRectangles, type Rectangle } from './rectangle';
import { resampleImage, type RgbaImage } from './rgba-image';

const INPUT_SIZE_PX = 128;
const ANCHOR_LAYERS = [
  { stridePx: 8, anchorsPerCell: 2 },
  { stridePx: 16, anchorsPerCell: 6 },
];
/** Center x, center y, width, height and six keypoints, eyes first. */
const VALUES_PER_BOX = 16;
const MIN_SCORE = 0.5;
const MIN_SAME_FACE_IOU = 0.3;

/** Coordinates are pixels of the image that was passed to `detectFaces`. */
export interface FaceDetection {
  score: number;
  box: Rectangle;
  /** Image-left eye first. */
  eyes: [Point, Point];
}

const ANCHORS: readonly Point[] = ANCHOR_LAYERS.flatMap(({ stridePx, anchorsPerCell }) => {
  const columnCount = INPUT_SIZE_PX / stridePx;
  return Array.from({ length: columnCount * columnCount * anchorsPerCell }, (_, index): Point => {
    const cellIndex = Math.floor(index / anchorsPerCell);
    const column = cellIndex % columnCount;
    const row = Math.floor(cellIndex / columnCount);
    return [(column + 0.5) * stridePx, (row + 0.5) * stridePx];
  });
});

function decodeCandidates(outputs: Float32Array[], letterbox: Rectangle): FaceDetection[] {
  const boxes = findOutput(outputs, ANCHORS.length * VALUES_PER_BOX);
  const logits = findOutput(outputs, ANCHORS.length);
  const scale = letterbox.width / INPUT_SIZE_PX;

  return ANCHORS.flatMap(([anchorX, anchorY], anchorIndex): FaceDetection[] => {
    const score = computeSigmoid(logits[anchorIndex] ?? -Infinity);
    if (score < MIN_SCORE) return [];

    const readValue = (index: number): number => boxes[anchorIndex * VALUES_PER_BOX + index] ?? 0;
    const readPoint = (index: number): Point => [
      letterbox.x + (anchorX + readValue(index)) * scale,
      letterbox.y + (anchorY + readValue(index + 1)) * scale,
    ];
    const [centerX, centerY] = readPoint(0);
    const width = readValue(2) * scale;
    const height = readValue(3) * scale;
    const box = { x: centerX - width / 2, y: centerY - height / 2, width, height };
    return [{ score, box, eyes: [readPoint(4), readPoint(6)] }];
  });
}

function computeIou(first: Rectangle, second: Rectangle): number {
  const intersection = getArea(intersectRectangles(first, second));
  return intersection / (getArea(first) + getArea(second) - intersection);
}

function mergeCandidates(candidates: FaceDetection[]): FaceDetection {
  const totalScore = candidates.reduce((sum, { score }) => sum + score, 0);
  const computeMean = (getValue: (candidate: FaceDetection) => number): number =>
    candidates.reduce((sum, candidate) => sum + candidate.score * getValue(candidate), 0) / totalScore;
  const computeMeanEye = (index: 0 | 1): Point => [
    computeMean(({ eyes }) => eyes[index][0]),
    computeMean(({ eyes }) => eyes[index][1]),
  ];
  return {
    score: Math.max(...candidates.map(({ score }) => score)),
    box: {
      x: computeMean(({ box }) => box.x),
      y: computeMean(({ box }) => box.y),
      width: computeMean(({ box }) => box.width),
      height: computeMean(({ box }) => box.height),
    },
    eyes: [computeMeanEye(0), computeMeanEye(1)],
  };
}

/** Weighted non-maximum suppression: overlapping candidates become their score-weighted mean. */
function suppressOverlaps(candidates: FaceDetection[]): FaceDetection[] {
  const clusters: [FaceDetection, ...FaceDetection[]][] = [];
  for (const candidate of [...candidates].sort((first, second) => second.score - first.score)) {
    const cluster = clusters.find(([best]) => computeIou(best.box, candidate.box) > MIN_SAME_FACE_IOU);
    if (cluster) cluster.push(candidate);
    else clusters.push([candidate]);
  }
  return clusters.map(mergeCandidates);
}

/** Runs MediaPipe's short-range BlazeFace model through `runner` and returns the faces, widest first. */
export async function detectFaces(image: RgbaImage, runner: ModelRunner): Promise<FaceDetection[]> {
  const side = Math.max(image.width, image.height);
  const letterbox = { x: (image.width - side) / 2, y: (image.height - side) / 2, width: side, height: side };
  const input = resampleImage(image, letterbox, { width: INPUT_SIZE_PX, height: INPUT_SIZE_PX });
  const outputs = await runner.run(createInputTensor(input, -1));
  const faces = suppressOverlaps(decodeCandidates(outputs, letterbox));
  return faces.sort((first, second) => second.box.width - first.box.width);
}
