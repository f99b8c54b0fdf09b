import { createFile, MP4BoxBuffer, type ISOFile, type Movie, type Track } from 'mp4box';

const BOX_HEADER_BYTES = 8;
const CHUNK_BYTES = 1024 * 1024;
/** The index of a two-hour video takes under 10 MB. */
const MAX_CHUNK_COUNT = 32;
/** 1080p, rounded up to whole H.264 blocks: the most that every supported phone decodes. */
const MAX_PIXEL_COUNT = 1920 * 1088;

/** H.264 with the Baseline (0x42), Main (0x4D) or High (0x64) profile, which are all 8-bit 4:2:0. */
const PLAYABLE_VIDEO_CODEC_PATTERN = /^avc1\.(42|4d|64)/i;
const AAC_CODEC_PREFIX = 'mp4a.40';

const CODEC_NAMES: Partial<Record<string, string>> = {
  avc1: '10-bit or studio-grade H.264',
  hvc1: 'HEVC (H.265)',
  hev1: 'HEVC (H.265)',
  av01: 'AV1',
  vp09: 'VP9',
  mp4v: 'MPEG-4 Visual',
};

const EXPORT_ADVICE = 'Export it as an MP4 with H.264 video and AAC sound.';

export interface VideoSource {
  sizeBytes: number;
  /** `endOffset` is exclusive. */
  readBytes: (startOffset: number, endOffset: number) => Promise<ArrayBuffer>;
}

/** Editors see `reason`. */
type VideoCheck = { isPlayable: true; durationSeconds: number } | { isPlayable: false; reason: string };

/** Parses the file's index and seeks past its media data. Returns null for a file without a readable index. */
async function readIndex({ sizeBytes, readBytes }: VideoSource): Promise<ISOFile | null> {
  // An MP4 or QuickTime file opens with a file type box. mp4box logs to the console about anything else.
  if (sizeBytes < BOX_HEADER_BYTES) return null;
  if (!new TextDecoder().decode(await readBytes(0, BOX_HEADER_BYTES)).endsWith('ftyp')) return null;

  const file = createFile();
  file.onError = (_module, message) => {
    throw new Error(message);
  };
  let offset = 0;
  for (let chunkCount = 0; offset < sizeBytes && chunkCount < MAX_CHUNK_COUNT; chunkCount += 1) {
    const endOffset = Math.min(offset + CHUNK_BYTES, sizeBytes);
    const chunk = MP4BoxBuffer.fromArrayBuffer(await readBytes(offset, endOffset), offset);
    try {
      offset = Math.max(endOffset, file.appendBuffer(chunk));
      if (file.getInfo().hasMoov) return file;
    } catch {
      return null;
    }
  }
  return null;
}

/** `movie.videoTracks` and `movie.audioTracks` omit the tracks whose codec mp4box does not know. */
function listTracks(file: ISOFile, movie: Movie, handlerType: 'vide' | 'soun'): Track[] {
  return movie.tracks.filter((track) => file.getTrackById(track.id).mdia.hdlr.handler === handlerType);
}

function findFormatError(file: ISOFile, movie: Movie): string | null {
  const [track] = listTracks(file, movie, 'vide');
  if (track === undefined) return 'This file has no picture. Choose a video.';
  if (track.video === undefined || !PLAYABLE_VIDEO_CODEC_PATTERN.test(track.codec)) {
    const codecName = CODEC_NAMES[track.codec.slice(0, 4)] ?? `in the format “${track.codec}”`;
    return `This video is ${codecName}, which some phones can’t play. ${EXPORT_ADVICE}`;
  }
  const { width, height } = track.video;
  if (width * height > MAX_PIXEL_COUNT) {
    return `This video is ${width} × ${height}, too large for some phones. Export it at 1080p or less.`;
  }
  if (listTracks(file, movie, 'soun').some((audioTrack) => !audioTrack.codec.startsWith(AAC_CODEC_PREFIX))) {
    return `This video’s sound isn’t AAC, so some phones would play it silently. ${EXPORT_ADVICE}`;
  }
  return movie.isFragmented
    ? `This is a streaming recording, in which chapters wouldn’t work. ${EXPORT_ADVICE}`
    : null;
}

function isTruncated(file: ISOFile, movie: Movie, sizeBytes: number): boolean {
  return movie.tracks.some((track) =>
    file.getTrackSamplesInfo(track.id).some((sample) => sample.offset + sample.size > sizeBytes),
  );
}

/** Decides from the container's index whether iOS and Android can both play the file. Decodes no frames. */
export async function checkVideo(source: VideoSource): Promise<VideoCheck> {
  const file = await readIndex(source);
  if (file === null) {
    return { isPlayable: false, reason: `This file isn’t an MP4 video, or it’s damaged. ${EXPORT_ADVICE}` };
  }
  const movie = file.getInfo();
  const reason = findFormatError(file, movie);
  if (reason !== null) return { isPlayable: false, reason };
  if (isTruncated(file, movie, source.sizeBytes)) {
    return { isPlayable: false, reason: 'The end of this video is missing. Export or copy it again.' };
  }
  return { isPlayable: true, durationSeconds: movie.duration / movie.timescale };
}
