import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Frame } from './raster/frame';
import { CHAPTER_FRAME_COUNT } from './render-chapters';
import { FRAME_SIZE, FRAMES_PER_SECOND } from './views';

/** Keeps the 24 starter videos within their total of 15 MB. */
const CONSTANT_RATE_FACTOR = 29;

/** Suits flat illustration with fast-moving tools: a wide motion search and no bits for grain. */
const ENCODER_TUNING = 'bframes=5:ref=5:me=umh:merange=32:deblock=1,1:psy=0:aq-strength=0.6:qcomp=0.5';

const INPUT_ARGUMENTS = [
  ['-f', 'rawvideo'],
  ['-pixel_format', 'rgb24'],
  ['-video_size', `${FRAME_SIZE.width}x${FRAME_SIZE.height}`],
  ['-framerate', `${FRAMES_PER_SECOND}`],
  ['-i', 'pipe:0'],
].flat();

const OUTPUT_ARGUMENTS = [
  ['-vf', 'scale=out_color_matrix=bt709,format=yuv420p'],
  ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  ['-c:v', 'libx264', '-profile:v', 'high', '-level', '3.1', '-preset', 'medium', '-threads', '1'],
  ['-crf', `${CONSTANT_RATE_FACTOR}`],
  // A keyframe starts each chapter, so a seek to a chapter decodes no earlier frame.
  ['-x264-params', `keyint=${CHAPTER_FRAME_COUNT}:scenecut=0:${ENCODER_TUNING}`],
  ['-movflags', '+faststart'],
].flat();

/** Encodes `frames` as H.264 with the ffmpeg on PATH. */
export async function encodeVideo(frames: AsyncIterable<Frame>, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  const ffmpeg = spawn(
    'ffmpeg',
    ['-y', '-loglevel', 'error', ...INPUT_ARGUMENTS, ...OUTPUT_ARGUMENTS, outputPath],
    {
      stdio: ['pipe', 'inherit', 'inherit'],
    },
  );
  await Promise.all([once(ffmpeg, 'close'), pipeline(frames, ffmpeg.stdin)]);
  if (ffmpeg.exitCode !== 0) {
    throw new Error(`ffmpeg exited with code ${String(ffmpeg.exitCode)} for outputPath ${outputPath}`);
  }
}
