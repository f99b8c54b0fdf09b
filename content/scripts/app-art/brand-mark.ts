/** The scan oval, with the thick and thin strokes of a serif O. */
const OVAL_PATH =
  'M50 2C71 2 86 20 86 46C86 74 68 98 50 98C32 98 14 74 14 46C14 20 29 2 50 2Z' +
  'M50 3.5C31.5 3.5 18.4 20.5 18.4 46C18.4 73 34 96.5 50 96.5C66 96.5 81.6 73 81.6 46C81.6 20.5 68.5 3.5 50 3.5Z';

/** A T whose arms are the brows and whose stem is the nose. */
const LETTER_PATH =
  'M24.5 35.5C28 28.5 34 26.2 39.5 26.8C45 27.4 48.6 30.5 50 35C51.4 30.5 55 27.4 60.5 26.8C66 26.2 72 28.5 75.5 35.5' +
  'C71 31.2 66 29.9 61.5 30.6C55 31.6 52 36.5 52 45L52 58C52 62 53 63.2 56.5 63.7C54.5 64.6 52.5 65.6 50 65.6' +
  'C47.5 65.6 45.5 64.6 43.5 63.7C47 63.2 48 62 48 58L48 45C48 36.5 45 31.6 38.5 30.6C34 29.9 29 31.2 24.5 35.5Z';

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
