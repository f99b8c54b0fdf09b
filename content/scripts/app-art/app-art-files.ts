import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';
import type { ArtFile } from '../art-file';
import { renderMaterial, type MaterialSpec } from '../materials/render-material';
import { createMarkSvg, type MarkColors } from './brand-mark';

const ASSETS_DIRECTORY = fileURLToPath(new URL('../../../assets', import.meta.url));
const ICON_SIZE = 1024;
const NOTIFICATION_ICON_SIZE = 96;
/** Android masks an adaptive icon to its central 66 of 108 dp. */
const ADAPTIVE_MARK_RATIO = 0.5;
const WELCOME_SIZE = { width: 900, height: 1400 };
const TILE_SIZE = { width: 480, height: 640 };

const CHAMPAGNE_MARK: MarkColors = { lineGradient: ['#FAEFD6', '#D6B988'], lips: '#E39A85' };
/** Legible on both the light and the dark splash background. */
const SPLASH_MARK: MarkColors = { lineGradient: ['#BFA274', '#9C8158'], lips: '#C47663' };
const WHITE_MARK: MarkColors = { lineGradient: ['#FFFFFF', '#FFFFFF'], lips: '#FFFFFF' };

const ICON_BACKGROUND: MaterialSpec = { material: 'silk', colorHex: '#3F2C21', seed: 3 };
const WELCOME_BACKGROUND: MaterialSpec = { material: 'silk', colorHex: '#9C694C', seed: 8 };

const TILES: Record<string, MaterialSpec> = {
  'silk-rose': { material: 'silk', colorHex: '#C47C68', seed: 3 },
  'silk-sage': { material: 'silk', colorHex: '#7E9A88', seed: 5 },
  'silk-champagne': { material: 'silk', colorHex: '#CDB48A', seed: 12 },
  'cream-rose': { material: 'cream', colorHex: '#B0504A', accentHex: '#FBF6EF', seed: 3 },
  'cream-ivory': { material: 'cream', colorHex: '#F7F0E4', accentHex: '#D3B99C', seed: 6 },
  'powder-sand': { material: 'powder', colorHex: '#DDBB9A', seed: 2 },
  'powder-rose': { material: 'powder', colorHex: '#D69A8E', seed: 7 },
  'serum-sage': { material: 'drops', colorHex: '#9BB3A2', seed: 3 },
  'serum-blue': { material: 'drops', colorHex: '#9AB5C8', seed: 11 },
};

function createAsset(relativePath: string, renderImage: () => Sharp): ArtFile {
  return { filePath: path.join(ASSETS_DIRECTORY, relativePath), renderImage };
}

/** The App Store refuses an icon with an alpha channel. */
function renderStoreIcon(): Sharp {
  return renderMaterial(ICON_BACKGROUND, { width: ICON_SIZE, height: ICON_SIZE })
    .composite([{ input: createMarkSvg(ICON_SIZE, 0.74, CHAMPAGNE_MARK) }])
    .removeAlpha();
}

export function listAppArt(): ArtFile[] {
  const svgByFileName = {
    'adaptive-icon.png': createMarkSvg(ICON_SIZE, ADAPTIVE_MARK_RATIO, CHAMPAGNE_MARK),
    'adaptive-icon-monochrome.png': createMarkSvg(ICON_SIZE, ADAPTIVE_MARK_RATIO, WHITE_MARK),
    'splash-icon.png': createMarkSvg(ICON_SIZE, 0.66, SPLASH_MARK),
    'notification-icon.png': createMarkSvg(NOTIFICATION_ICON_SIZE, 0.96, WHITE_MARK),
  };
  return [
    createAsset('icon.png', renderStoreIcon),
    ...Object.entries(svgByFileName).map(([fileName, svg]) => createAsset(fileName, () => sharp(svg))),
    createAsset('art/welcome-silk.webp', () => renderMaterial(WELCOME_BACKGROUND, WELCOME_SIZE)),
    ...Object.entries(TILES).map(([name, spec]) =>
      createAsset(`art/${name}.webp`, () => renderMaterial(spec, TILE_SIZE)),
    ),
  ];
}
