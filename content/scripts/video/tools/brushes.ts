import { mixColors } from '@tonelle/engine/color/color';
import { drawBarrel, drawCylinder, GOLD_HEX, HANDLE_HEX } from './shading';

const BRISTLE_HEX = '#E6D3BA';
const BRISTLE_LINE_COUNT = 13;
const WAND_ROW_COUNT = 17;

interface BrushShape {
  headRadius: number;
  headLength: number;
  ferruleRadius: number;
}

/** Draws a brush whose bristle tips carry `productHex`. */
export function drawBrush({ headRadius, headLength, ferruleRadius }: BrushShape, productHex: string): string {
  const tipY = -headLength * 0.2;
  const shoulderY = tipY + Math.min(headRadius * 1.1, headLength * 0.5);
  const ferruleY = tipY + headLength;
  const handleY = ferruleY + 20 + ferruleRadius * 2;
  const head = `M${-ferruleRadius} ${ferruleY}Q${-headRadius} ${(shoulderY + ferruleY) / 2} ${-headRadius} ${shoulderY}
    A${headRadius} ${shoulderY - tipY} 0 0 1 ${headRadius} ${shoulderY}
    Q${headRadius} ${(shoulderY + ferruleY) / 2} ${ferruleRadius} ${ferruleY}Z`;
  const bristles = Array.from({ length: BRISTLE_LINE_COUNT }, (_, index) => {
    const spread = ((index + 0.5) / BRISTLE_LINE_COUNT) * 2 - 1;
    const endY = shoulderY - (shoulderY - tipY) * Math.sqrt(1 - spread ** 2) * (index % 2 ? 0.9 : 0.4);
    return `M${spread * ferruleRadius} ${ferruleY}Q${spread * headRadius} ${(shoulderY + ferruleY) / 2} ${spread * headRadius * 0.92} ${endY}`;
  });
  const handle = `M${-ferruleRadius} ${handleY}h${2 * ferruleRadius}q1.5 30 ${-ferruleRadius * 0.5} 120
    q${-ferruleRadius * 0.5} 4 ${-ferruleRadius} 0Q${-ferruleRadius - 1.5} ${handleY + 30} ${-ferruleRadius} ${handleY}Z`;
  return `<linearGradient id="bristles" x2="0" y2="1">
      <stop offset=".12" stop-color="${mixColors(productHex, BRISTLE_HEX, 0.15)}"/>
      <stop offset=".55" stop-color="${BRISTLE_HEX}"/><stop offset="1" stop-color="#6B4E38"/>
    </linearGradient>
    <path d="${head}" fill="url(#bristles)" stroke="#5A4030" stroke-opacity=".3" stroke-width=".3"/>
    <path d="${bristles.join('')}" fill="none" stroke="#5A4030" stroke-opacity=".24" stroke-width="${headRadius / 28}"/>
    ${drawCylinder(handle, HANDLE_HEX)}${drawBarrel(ferruleRadius + 0.3, ferruleY, handleY, GOLD_HEX)}
    <path d="M${-ferruleRadius} ${handleY - 5}h${2 * ferruleRadius}m0 2H${-ferruleRadius}" stroke="#7C6238" stroke-width=".4"/>`;
}

/** Draws a mascara wand or, with a pale `bristleHex`, a spoolie. The origin is the middle of the bristles. */
export function drawWand(bristleHex: string): string {
  const rows = Array.from({ length: WAND_ROW_COUNT }, (_, index) => {
    const radius = 1.6 + 2.6 * Math.sin(((index + 1) / (WAND_ROW_COUNT + 5)) * Math.PI);
    return `M${-radius} ${index * 1.6 - 12.5}l${2 * radius} -1`;
  });
  return `<path d="M0 -14V50" stroke="${HANDLE_HEX}" stroke-width="1.9" stroke-linecap="round"/>
    <path d="${rows.join('')}" stroke="${bristleHex}" stroke-width=".9" stroke-linecap="round"/>
    ${drawBarrel(5.5, 48, 112, GOLD_HEX)}`;
}
