/** The scan oval, with the thick and thin strokes of a serif O. */
const OVAL_PATH =
  'M50 2C71 2 86 20 86 46C86 74 68 98 50 98C32 98 14 74 14 46C14 20 29 2 50 2Z' +
  'M50 3.5C31.5 3.5 18.4 20.5 18.4 46C18.4 73 34 96.5 50 96.5C66 96.5 81.6 73 81.6 46C81.6 20.5 68.5 3.5 50 3.5Z';

/** A T whose arms are the brows and whose stem is the nose. */
const LETTER_PATH =
  'M25 36C29 30.8 34 29 39 29.4C44.5 29.9 48.5 32 50 36.5C51.5 32 55.5 29.9 61 29.4C66 29 71 30.8 75 36' +
  'C70.5 32.6 66 31.6 61.5 32C54.5 32.7 51.4 36.5 51.4 45L51.4 58.5C51.4 62.2 52.4 63.4 55.6 63.8C54 64.7 52.2 65.4 50 65.4' +
  'C47.8 65.4 46 64.7 44.4 63.8C47.6 63.4 48.6 62.2 48.6 58.5L48.6 45C48.6 36.5 45.5 32.7 38.5 32C34 31.6 29.5 32.6 25 36Z';

const EYELIDS_PATH = 'M28 42.5Q35.5 47.5 43 43Q35.5 51 28 42.5ZM72 42.5Q64.5 47.5 57 43Q64.5 51 72 42.5Z';

const LIPS_PATH =
  'M39.5 76C43 74.6 45.5 72 47.6 72C48.6 72 49.4 72.5 50 73C50.6 72.5 51.4 72 52.4 72C54.5 72 57 74.6 60.5 76Q50 76.8 39.5 76Z' +
  'M40.2 76.8Q50 78 59.8 76.8C57 80.5 54 82.2 50 82.2C46 82.2 43 80.5 40.2 76.8Z';

export interface MarkColors {
  /** The two ends of the line work's gradient. */
  lineGradient: readonly [string, string];
  lips: string;
}

/** Returns a square, transparent SVG of `size` pixels in which the mark takes `heightRatio` of the height. */
export function createMarkSvg(size: number, heightRatio: number, colors: MarkColors): Buffer {
  const extent = 100 / heightRatio;
  const origin = 50 - extent / 2;
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${origin} ${origin} ${extent} ${extent}">
      <linearGradient id="line" gradientUnits="userSpaceOnUse" x1="20" y1="5" x2="80" y2="95">
        <stop offset="0" stop-color="${colors.lineGradient[0]}"/>
        <stop offset="1" stop-color="${colors.lineGradient[1]}"/>
      </linearGradient>
      <path d="${OVAL_PATH}${LETTER_PATH}${EYELIDS_PATH}" fill="url(#line)" fill-rule="evenodd"/>
      <path d="${LIPS_PATH}" fill="${colors.lips}"/>
    </svg>`);
}
