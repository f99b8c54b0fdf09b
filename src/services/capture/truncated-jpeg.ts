const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const MARKER_SIZE_BYTES = 2;

function isMarkerAt(bytes: Uint8Array, offset: number, marker: number): boolean {
  return bytes[offset] === MARKER_PREFIX && bytes[offset + 1] === marker;
}

/** Skips the header segments by their lengths, because an Exif thumbnail has an end marker of its own. */
function findImageDataOffset(bytes: Uint8Array): number {
  let offset = MARKER_SIZE_BYTES;
  while (bytes[offset] === MARKER_PREFIX && !isMarkerAt(bytes, offset, START_OF_SCAN)) {
    const isFillByte = bytes[offset + 1] === MARKER_PREFIX;
    const segmentLength = (bytes[offset + 2] ?? 0) * 256 + (bytes[offset + 3] ?? 0);
    offset += isFillByte ? 1 : MARKER_SIZE_BYTES + segmentLength;
  }
  return offset;
}

/** Returns whether `bytes` is a JPEG without an end marker. Data may follow that marker, as in a motion photo. */
export function isTruncatedJpeg(bytes: Uint8Array): boolean {
  if (!isMarkerAt(bytes, 0, START_OF_IMAGE)) return false;
  const imageDataOffset = findImageDataOffset(bytes);
  for (let offset = bytes.length - MARKER_SIZE_BYTES; offset >= imageDataOffset; offset -= 1) {
    if (isMarkerAt(bytes, offset, END_OF_IMAGE)) return false;
  }
  return true;
}
