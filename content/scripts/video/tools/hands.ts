import { mixColors } from '@tonelle/engine/color/color';
import type { Point } from '@tonelle/engine/schemas/primitives';

interface Finger {
  tip: Point;
  base: Point;
  radius: number;
  /** A curled finger ends at its middle joint and shows no nail. */
  isCurled?: boolean;
}

/** From the thumb to the little finger, in drawing order. The origin is the contact point. */
const HAND_POSES = {
  flat: [
    { tip: [48, 74], base: [22, 146], radius: 7.4 },
    { tip: [14.5, -2], base: [18, 92], radius: 6.6 },
    { tip: [0, -10], base: [3, 90], radius: 6.8 },
    { tip: [-14.5, -3], base: [-11.5, 92], radius: 6.5 },
    { tip: [-31, 22], base: [-24, 98], radius: 5.7 },
  ],
  spread: [
    { tip: [50, 86], base: [22, 146], radius: 7.4 },
    { tip: [26, 38], base: [17, 96], radius: 6.6 },
    { tip: [8, 24], base: [3, 92], radius: 6.8 },
    { tip: [-12, -7], base: [-11, 92], radius: 6.5 },
    { tip: [-30, 46], base: [-23, 100], radius: 5.7 },
  ],
  pointing: [
    { tip: [36, 70], base: [22, 146], radius: 7.4 },
    { tip: [16, -7], base: [18, 92], radius: 6.6 },
    { tip: [1.5, 56], base: [3, 92], radius: 7.4, isCurled: true },
    { tip: [-13, 62], base: [-11.5, 94], radius: 7, isCurled: true },
    { tip: [-25.5, 72], base: [-24, 100], radius: 6.1, isCurled: true },
  ],
} satisfies Record<string, Finger[]>;

type HandPose = keyof typeof HAND_POSES;

/** The x coordinate of the fingertip that touches the skin in each pose. */
const CONTACT_X: Record<HandPose, number> = { flat: 0, spread: -12, pointing: 16 };

const HAND_BACK_PATH =
  'M-31 97Q-4 82 26 91C27 112 36 128 31 150Q24 166 25 215H-23Q-19 172 -23 156C-30 134 -32 116 -31 97Z';
const HAND_EDGE_PATH = 'M-31 97C-32 116 -30 134 -23 156Q-19 172 -23 215M31 150Q24 166 25 215';

function drawFinger({ tip, base, radius, isCurled }: Finger, skinHex: string, lineHex: string): string {
  const length = Math.hypot(base[0] - tip[0], base[1] - tip[1]);
  const degrees = (Math.atan2(tip[0] - base[0], base[1] - tip[1]) * 180) / Math.PI;
  const baseRadius = radius * (isCurled ? 1.05 : 1.2);
  const outline = `M${-baseRadius} ${length}Q${-baseRadius * 1.04} ${length * 0.45} ${-radius * 0.94} ${radius * 1.1}
    C${-radius * 0.86} ${-radius * 0.36} ${radius * 0.86} ${-radius * 0.36} ${radius * 0.94} ${radius * 1.1}
    Q${baseRadius * 1.04} ${length * 0.45} ${baseRadius} ${length}`;
  const nailAndJoints = `<rect x="${-radius * 0.6}" y="1.3" width="${radius * 1.2}" height="${radius * 1.85}"
      rx="${radius * 0.58}" fill="${mixColors(skinHex, '#F8DCD6', 0.55)}" stroke="${lineHex}" stroke-width=".3"/>
    <path d="M-1.6 4v5" stroke="#FFFFFF" stroke-opacity=".5" stroke-width="1.1"/>
    <path d="M-3 ${length * 0.28}q3 -1.2 6 0M-4 ${length * 0.56}q4 -1.6 8 0m-7.4 2.6q3.4 1.2 6.8 0"
      fill="none" stroke="${lineHex}" stroke-opacity=".45" stroke-width=".5"/>`;
  return `<g transform="translate(${tip.join(' ')}) rotate(${degrees})">
    <path d="${outline}" fill="${skinHex}" stroke="${lineHex}" stroke-width=".7"/>${isCurled ? '' : nailAndJoints}</g>`;
}

/** Draws the back of a hand, which fades out at the wrist so that the face stays visible. */
export function drawHand(pose: HandPose, faceSkinHex: string): string {
  const skinHex = mixColors(faceSkinHex, '#FFEBDD', 0.1);
  const lineHex = mixColors(faceSkinHex, '#2E160C', 0.45);
  return `<linearGradient id="wrist-fade" gradientUnits="userSpaceOnUse" x2="0" y1="140" y2="205">
      <stop stop-color="#FFFFFF"/><stop offset="1" stop-color="#000000"/>
    </linearGradient>
    <mask id="wrist-mask"><rect x="-80" y="-30" width="170" height="250" fill="url(#wrist-fade)"/></mask>
    <g transform="translate(${-CONTACT_X[pose]} 0)" mask="url(#wrist-mask)" stroke-linecap="round">
      ${HAND_POSES[pose].map((finger) => drawFinger(finger, skinHex, lineHex)).join('')}
      <path d="${HAND_BACK_PATH}" fill="${skinHex}"/>
      <path d="${HAND_EDGE_PATH}" fill="none" stroke="${lineHex}" stroke-width=".7"/>
      <path d="M-12 104l3 22M3 102v26M17 104l-3 22" stroke="${lineHex}" stroke-opacity=".14" stroke-width="1.2"/>
    </g>`;
}
