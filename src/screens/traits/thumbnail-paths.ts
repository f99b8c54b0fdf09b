import type { ConcernType, EyeShape, FaceShape, SkinType } from '@tonelle/engine/schemas/vocabulary';

/** The side of the square in which every path of this file is drawn. */
export const THUMBNAIL_SIZE = 48;

export const OVAL_FACE_PATH = 'M24 7C32 7 36 14 36 22C36 32 30 41 24 41C18 41 12 32 12 22C12 14 16 7 24 7Z';

export const FACE_PATHS: Record<string, string> = {
  oval: OVAL_FACE_PATH,
  round: 'M24 9C33 9 38 15 38 24C38 33 32 39 24 39C16 39 10 33 10 24C10 15 15 9 24 9Z',
  square: 'M24 9C33 9 37 11 37 18L37 30C37 36 31 39 24 39C17 39 11 36 11 30L11 18C11 11 15 9 24 9Z',
  heart: 'M24 10C31 6 38 10 38 18C38 27 29 38 24 41C19 38 10 27 10 18C10 10 17 6 24 10Z',
  oblong:
    'M24 5C31 5 34.5 9 34.5 16L34.5 30C34.5 38 29 43 24 43C19 43 13.5 38 13.5 30L13.5 16C13.5 9 17 5 24 5Z',
  diamond: 'M24 7C29 7 35 16 37.5 23C35 31 28 41 24 41C20 41 13 31 10.5 23C13 16 19 7 24 7Z',
  triangle: 'M24 8C30 8 33 11 34 17L37 31C37 36 30 40 24 40C18 40 11 36 11 31L14 17C15 11 18 8 24 8Z',
} satisfies Record<FaceShape, string>;

/** The eye opening, then the crease. The outer corner is on the right. */
export const EYE_PATHS: Record<string, string> = {
  almond: 'M8 27Q24 12 40 26Q24 37 8 27ZM11 19Q24 9 38 18',
  round: 'M10 27C13 13 35 13 38 27C33 37 15 37 10 27ZM11 17Q24 5 37 17',
  upturned: 'M8 30Q20 15 41 21Q30 37 8 30ZM10 22Q20 11 37 15',
  downturned: 'M8 25Q26 13 40 31Q22 35 8 25ZM11 17Q28 9 40 23',
  hooded: 'M8 27Q24 15 39 27Q24 37 8 27ZM9 22Q26 14 42 24',
  monolid: 'M8 28Q20 16 41 25Q26 35 8 28Z',
} satisfies Record<EyeShape, string>;

/** Round-capped strokes on the oval face. */
export interface SkinZone {
  path: string;
  color: string;
  width?: number;
}

const T_ZONE_PATH = 'M18 15.5H30M24 15.5V27';
const CHEEKS_PATH = 'M17 27h0.5M30.5 27h0.5';
const CHIN_PATH = 'M24 35v0.5';
const ZONE_COLORS = {
  blue: '#7FA8C2',
  gold: '#D9B56A',
  green: '#6FA184',
  red: '#DB8474',
  violet: '#A891B6',
  tan: '#C4987A',
};

export const CONCERN_ZONES: Record<ConcernType, SkinZone> = {
  breakouts: {
    path: 'M21 14h0.1M28 16h0.1M17 26h0.1M20 30h0.1M31 28h0.1M25 35h0.1',
    color: ZONE_COLORS.red,
    width: 2.6,
  },
  redness: { path: `${CHEEKS_PATH}M24 25v0.5`, color: ZONE_COLORS.red },
  dryness: { path: `${CHEEKS_PATH}M20 15H28`, color: ZONE_COLORS.blue },
  shine: { path: T_ZONE_PATH, color: ZONE_COLORS.gold },
  visible_pores: {
    path: 'M24 23h0.1M22.5 26h0.1M25.5 26h0.1M19 25h0.1M29 25h0.1M17 28h0.1M31 28h0.1M20 29h0.1M28 29h0.1',
    color: ZONE_COLORS.green,
    width: 1.7,
  },
  uneven_texture: {
    path: 'M16 25q1.3-2 2.6 0t2.6 0M17 29q1.2-2 2.4 0t2.4 0M27 25q1.3-2 2.6 0t2.6 0M26.4 29q1.2-2 2.4 0t2.4 0',
    color: ZONE_COLORS.violet,
    width: 1.3,
  },
  uneven_tone: { path: 'M26 14l3 1.5M17 25l1.5 3M30 29h0.1', color: ZONE_COLORS.tan },
  dark_circles: { path: 'M16 22q2.5 2.5 5 0M27 22q2.5 2.5 5 0', color: ZONE_COLORS.violet, width: 2.6 },
  fine_lines: {
    path: 'M19 13.5q5-1.5 10 0M18 16.5q6-1.5 12 0M15 22l3 0.5M15.5 25l2.5-1M33 22l-3 0.5M32.5 25l-2.5-1',
    color: ZONE_COLORS.tan,
    width: 1.1,
  },
};

export const SKIN_TYPE_ZONES: Record<string, SkinZone> = {
  dry: CONCERN_ZONES.dryness,
  oily: { path: T_ZONE_PATH + CHEEKS_PATH + CHIN_PATH, color: ZONE_COLORS.gold },
  combination: CONCERN_ZONES.shine,
  normal: { path: CHEEKS_PATH, color: ZONE_COLORS.green },
  sensitive: CONCERN_ZONES.redness,
} satisfies Record<SkinType, SkinZone>;
