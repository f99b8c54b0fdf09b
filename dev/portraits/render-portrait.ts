import { createEllipse } from '@tonelle/engine/face-chart/curves';
import { createFaceChart, type ChartFace } from '@tonelle/engine/face-chart/face-chart';
import { normalizeLandmarks } from '@tonelle/engine/face-chart/geometry';
import { REFERENCE_FACES } from '@tonelle/engine/face-chart/reference-faces';
import { fillPath, fillSoftEllipse, type ViewBox } from '@tonelle/engine/face-chart/scene';
import { renderSceneToSvg } from '@tonelle/engine/face-chart/svg-string';
import type { ImageSize, Point } from '@tonelle/engine/schemas/primitives';
import type { Coloring } from '@tonelle/engine/schemas/scan';
import type { CaptureKind, SkinDepth } from '@tonelle/engine/schemas/vocabulary';
import sharp from 'sharp';
import { addSkinTexture } from './skin-texture';

interface PortraitOptions extends Partial<Pick<ChartFace, 'coloring' | 'hairStyle'>> {
  /** Selects the reference face. The default is `medium`. */
  skinDepth?: SkinDepth;
  /** Selects the framing. The default framing passes the checks of every kind. */
  kind?: CaptureKind;
  /** The height is 4/3 of it. The default is 720. */
  widthPx?: number;
  /** Scales the skin's grain. The default is 1. */
  roughness?: number;
  /** Multiplies every channel; 0.15 is a dark room. The default is 1. */
  brightness?: number;
  /** Selects the grain's pattern. */
  seed?: number;
}

export interface Portrait {
  jpeg: Buffer;
  /** The 468 points from which the face was drawn, in pixels. */
  landmarks: Point[];
  size: ImageSize;
  coloring: Coloring;
}

const BACKDROP_HEX = '#DEDEDE';
const PAPER_HEX = '#F0F0F0';
const PAPER_PATH = 'M-150,175H150V330H-150Z';
const JPEG_QUALITY = 92;
/** The hydration score measures specular sheen, which the chart's matte skin lacks. */
const SHEEN_NODES = [
  createEllipse([0, -58], 34, 24),
  createEllipse([-48, 32], 22, 14),
  createEllipse([48, 32], 22, 14),
].map((ellipse) => fillSoftEllipse(ellipse, '#FFFFFF', 0.1));

const FACE_FRAME: ViewBox = { x: -168, y: -190, width: 336, height: 448 };
const FRAMES: Record<CaptureKind, ViewBox> = {
  face_shape: FACE_FRAME,
  skin: FACE_FRAME,
  daily_check: FACE_FRAME,
  white_balance: { x: -195, y: -190, width: 390, height: 520 },
  cheek: { x: -5, y: -30, width: 114, height: 152 },
  jaw: { x: -2, y: 44, width: 96, height: 128 },
  // The chart has no arms, so the skin below the collarbones stands in.
  wrist: { x: -45, y: 240, width: 90, height: 120 },
};

/** Renders a synthetic 3:4 photo that passes the production capture checks and analyzer. */
export async function renderPortrait(options: PortraitOptions = {}): Promise<Portrait> {
  const {
    skinDepth = 'medium',
    kind = 'face_shape',
    widthPx = 720,
    roughness = 1,
    brightness = 1,
    seed = 0,
  } = options;
  const referenceFace = REFERENCE_FACES[skinDepth];
  const { coloring = referenceFace.coloring, hairStyle = 'pulled-back' } = options;
  const size = { width: widthPx, height: Math.round((widthPx * 4) / 3) };
  const viewBox = FRAMES[kind];

  const { nodes } = createFaceChart(
    { ...referenceFace, coloring, hairStyle },
    { eyes: 'open', hasExactColoring: true },
  );
  const paperNodes = kind === 'white_balance' ? [fillPath(PAPER_PATH, PAPER_HEX)] : [];
  const svg = renderSceneToSvg({ viewBox, nodes: [...nodes, ...SHEEN_NODES, ...paperNodes] }, size);
  const pixels = new Uint8ClampedArray(
    await sharp(Buffer.from(svg)).flatten({ background: BACKDROP_HEX }).raw().toBuffer(),
  );
  addSkinTexture(pixels, size, roughness, seed);
  const jpeg = await sharp(pixels, { raw: { ...size, channels: 3 } })
    .linear(brightness)
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();

  const scale = size.width / viewBox.width;
  const landmarks = normalizeLandmarks(referenceFace.landmarks).map(([x, y]): Point => [
    Math.round((x - viewBox.x) * scale * 10) / 10,
    Math.round((y - viewBox.y) * scale * 10) / 10,
  ]);
  return { jpeg, landmarks, size, coloring };
}
