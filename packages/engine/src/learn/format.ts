import { secondsInMinute } from 'date-fns/constants';

const BYTES_PER_KILOBYTE = 1000;
const KILOBYTES_PER_MEGABYTE = 1000;

/** Formats a playback position or countdown as `m:ss`. */
export function formatTimecode(totalSeconds: number): string {
  const wholeSeconds = Math.floor(totalSeconds);
  const seconds = String(wholeSeconds % secondsInMinute).padStart(2, '0');
  return `${Math.floor(wholeSeconds / secondsInMinute)}:${seconds}`;
}

export function formatStepDuration(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / secondsInMinute);
  const seconds = totalSeconds % secondsInMinute;
  if (minutes === 0) return `${seconds} seconds`;
  if (seconds > 0) return `${minutes} min ${seconds} sec`;
  return minutes === 1 ? '1 minute' : `${minutes} minutes`;
}

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  if (kilobytes < KILOBYTES_PER_MEGABYTE) return `${kilobytes} KB`;
  return `${(kilobytes / KILOBYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

/** Splits a step's text at blank lines, with either line ending. */
export function splitParagraphs(text: string): string[] {
  return text.trim().split(/\s*\n\s*\n\s*/);
}
