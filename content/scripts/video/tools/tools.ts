import {
  drawCloth,
  drawCottonPad,
  drawLinerPen,
  drawPencil,
  drawSponge,
  drawStick,
  drawStone,
  drawSwab,
  drawTissue,
} from './applicators';
import { drawBrush, drawWand } from './brushes';
import { drawHand } from './hands';

interface ToolColors {
  skinHex: string;
  productHex: string;
}

interface Tool {
  /** Returns SVG markup in chart units, with the contact point at the origin and the handle along +y. */
  draw: (colors: ToolColors) => string;
  /** The radius around the contact point in which the step's result appears, in chart units. */
  radius: number;
  /** The share of the result that one frame of contact reveals, 0-1. */
  flow: number;
}

function createBrush(headRadius: number, headLength: number, ferruleRadius: number, flow: number): Tool {
  const draw: Tool['draw'] = ({ productHex }) =>
    drawBrush({ headRadius, headLength, ferruleRadius }, productHex);
  return { draw, radius: 8 + headRadius * 2, flow };
}

export const TOOLS = {
  fingers: { draw: ({ skinHex }) => drawHand('flat', skinHex), radius: 44, flow: 0.4 },
  ringFinger: { draw: ({ skinHex }) => drawHand('spread', skinHex), radius: 19, flow: 0.7 },
  indexFinger: { draw: ({ skinHex }) => drawHand('pointing', skinHex), radius: 13, flow: 0.7 },
  sponge: { draw: ({ skinHex }) => drawSponge(skinHex), radius: 38, flow: 0.5 },
  cottonPad: { draw: ({ skinHex }) => drawCottonPad(skinHex), radius: 42, flow: 0.4 },
  cloth: { draw: ({ skinHex }) => drawCloth(skinHex), radius: 56, flow: 0.5 },
  tissue: { draw: ({ skinHex }) => drawTissue(skinHex), radius: 64, flow: 0.04 },
  stoneEdge: { draw: ({ skinHex }) => drawStone('long', skinHex), radius: 42, flow: 0.08 },
  stoneNotch: { draw: ({ skinHex }) => drawStone('notch', skinHex), radius: 42, flow: 0.08 },
  powderBrush: createBrush(19, 44, 8.5, 0.25),
  cheekBrush: createBrush(14, 32, 7, 0.25),
  maskBrush: createBrush(11, 30, 8, 1),
  blendingBrush: createBrush(6, 20, 3, 0.07),
  shaderBrush: createBrush(4.8, 12, 3.4, 0.16),
  detailBrush: createBrush(2.8, 10, 2.1, 0.35),
  pencil: { draw: ({ productHex }) => drawPencil(productHex), radius: 5.5, flow: 1 },
  linerPen: { draw: ({ productHex }) => drawLinerPen(productHex), radius: 4, flow: 1 },
  stick: { draw: ({ productHex }) => drawStick(productHex), radius: 15, flow: 0.8 },
  wand: { draw: ({ productHex }) => drawWand(productHex), radius: 17, flow: 0.2 },
  swab: { draw: drawSwab, radius: 7, flow: 0.15 },
} satisfies Record<string, Tool>;

export type ToolName = keyof typeof TOOLS;
