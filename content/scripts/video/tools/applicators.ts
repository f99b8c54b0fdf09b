import { drawHand } from './hands';
import { drawBarrel, drawCylinder, GOLD_HEX, HANDLE_HEX } from './shading';

const STONE_PATH =
  'M-36 -3Q0 5 36 -4C48 -6 48 12 40 30C34 48 24 64 11 60C4 58 3 51 -2 51C-7 51 -9 57 -17 55C-30 52 -36 34 -42 16C-46 4 -44 -4 -36 -3Z';

function drawHoldingHand(skinHex: string, offsetY: number): string {
  return `<g transform="translate(0 ${offsetY})">${drawHand('flat', skinHex)}</g>`;
}

export function drawPencil(productHex: string): string {
  return `${drawCylinder('M-1.7 5.5H1.7L4.4 18H-4.4Z', '#E3C59C')}
    <path d="M-.4 0H.4L1.9 6H-1.9Z" fill="${productHex}"/>
    ${drawBarrel(4.4, 18, 128, productHex)}${drawBarrel(4.6, 112, 134, GOLD_HEX)}`;
}

export function drawLinerPen(productHex: string): string {
  return `<path d="M0 0Q1.9 6 1.7 12H-1.7Q-1.9 6 0 0Z" fill="${productHex}"/>
    ${drawBarrel(4.2, 28, 130, HANDLE_HEX)}${drawCylinder('M-2 12H2L4.2 29H-4.2Z', GOLD_HEX, 0.7)}`;
}

/** Draws a lipstick, balm or contour stick. */
export function drawStick(productHex: string): string {
  return `${drawCylinder('M-7 26V6Q-6 -5 1 -4Q7 -1 7 10V26Z', productHex, 0.25)}
    <ellipse cx=".4" cy="3.6" rx="4.6" ry="7" transform="rotate(-24)" fill="#FFFFFF" opacity=".16"/>
    ${drawBarrel(10, 46, 92, HANDLE_HEX)}${drawBarrel(8.6, 24, 47, GOLD_HEX)}`;
}

export function drawSwab(): string {
  return `${drawBarrel(1.3, 12, 100, '#DCC5A0')}
    ${drawCylinder('M0 -1C3 4 4.4 12 1.6 18H-1.6C-4.4 12 -3 4 0 -1Z', '#FFFFFF')}`;
}

export function drawSponge(skinHex: string): string {
  return `<radialGradient id="sponge" cx=".38" cy=".3" r=".8">
      <stop stop-color="#F6C3BB"/><stop offset=".6" stop-color="#E2978F"/><stop offset="1" stop-color="#B96C68"/>
    </radialGradient>
    <path d="M0 -16C15 -16 24 -4 23 10C22 28 9 48 0 48S-22 28 -23 10C-24 -4 -15 -16 0 -16Z" fill="url(#sponge)"/>
    ${drawHoldingHand(skinHex, 30)}`;
}

export function drawCottonPad(skinHex: string): string {
  return `<pattern id="quilting" width="5" height="5" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
      <circle cx="2.5" cy="2.5" r=".6" fill="#DDD5C8"/>
    </pattern>
    <circle r="27" fill="#FEFCF8" stroke="#DDD5C8" stroke-width=".6"/>
    <circle r="23.5" fill="url(#quilting)" stroke="#DDD5C8" stroke-width=".8" stroke-dasharray="1.6 1.6"/>
    ${drawHoldingHand(skinHex, 14)}`;
}

export function drawCloth(skinHex: string): string {
  const outline =
    'M-34 -26Q0 -35 33 -28Q41 -26 41 -16Q45 20 39 52Q0 62 -40 53Q-45 16 -41 -16Q-41 -24 -34 -26Z';
  return `<pattern id="terry" width="4" height="4" patternUnits="userSpaceOnUse" patternTransform="rotate(30)">
      <path d="M.8 2.6q1.2 -2.4 2.4 0" fill="none" stroke="#D9D0C0" stroke-width=".55"/>
    </pattern>
    <path d="${outline}" transform="rotate(9) translate(2 2)" fill="#E4DCCD"/>
    <path d="${outline}" fill="#FAF6EE"/><path d="${outline}" fill="url(#terry)"/>
    <path d="M-41.5 38Q0 47 41 37M-41 43Q0 52 40.4 42" fill="none" stroke="${GOLD_HEX}" stroke-width="1.4"/>
    ${drawHoldingHand(skinHex, 8)}`;
}

export function drawTissue(skinHex: string): string {
  return `<path d="M-46 -22L44 -25L48 30L-43 34Z" fill="#FFFFFF" opacity=".8"/>
    <path d="M-46 -22L-8 33L-43 34Z" fill="#EFEAE0" opacity=".8"/>${drawHoldingHand(skinHex, 12)}`;
}

/** Draws a jade gua sha stone with its long edge or its notch at the origin. */
export function drawStone(contactEdge: 'long' | 'notch', skinHex: string): string {
  const transform = contactEdge === 'notch' ? 'rotate(180) translate(2 -51)' : '';
  return `<linearGradient id="jade" x2="1" y2="1">
      <stop stop-color="#CDE6D2"/><stop offset=".5" stop-color="#8FBFA0"/><stop offset="1" stop-color="#5C9478"/>
    </linearGradient>
    <g transform="scale(.78) ${transform}" fill="none" stroke-linecap="round">
      <path d="${STONE_PATH}" fill="url(#jade)" stroke="#4C7F66" stroke-width=".9"/>
      <path d="M-30 14q14 2 22 14t24 12M6 10q10 8 26 6M-26 36q8 0 12 8" stroke="#F0FAF1" stroke-opacity=".35" stroke-width="1.6"/>
      <path d="M-39 8q-1 -8 5 -7Q0 9 34 0" stroke="#FFFFFF" stroke-opacity=".7" stroke-width="1.6"/>
    </g>${drawHoldingHand(skinHex, 36)}`;
}
