import { fileURLToPath } from 'node:url';

/** The fixtures are solid-color clips encoded by ffmpeg. `h264.mp4` is playable and lasts 8 seconds. */
export function getVideoFixturePath(fileName: string): string {
  return fileURLToPath(new URL(`videos/${fileName}`, import.meta.url));
}
