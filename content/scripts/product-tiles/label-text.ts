import { createRequire } from 'node:module';
import sharp from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/cormorant-garamond/600SemiBold/CormorantGaramond_600SemiBold.ttf',
);
const FONT_SIZE_PIXELS = 48;
/** The largest font size on a tile, in surface units. */
const MAX_FONT_SIZE = 0.088;

/** Returns the ink coverage (0..1) of `text`, centered on the origin and at most `maxWidth` wide. */
export async function createTextMask(
  text: string,
  maxWidth: number,
): Promise<(x: number, y: number) => number> {
  const { data, info } = await sharp({
    text: {
      text: `<span font_features="lnum">${text}</span>`,
      font: `Cormorant Garamond SemiBold ${FONT_SIZE_PIXELS}`,
      fontfile: FONT_PATH,
      align: 'center',
    },
  })
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixelsPerUnit = Math.max(FONT_SIZE_PIXELS / MAX_FONT_SIZE, info.width / maxWidth);
  return (x, y) => {
    const column = Math.round(info.width / 2 + x * pixelsPerUnit);
    const row = Math.round(info.height / 2 + y * pixelsPerUnit);
    return column < 0 || column >= info.width ? 0 : (data[row * info.width + column] ?? 0) / 255;
  };
}
