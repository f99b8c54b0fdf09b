import { secondsInMinute } from 'date-fns/constants';

const TIMECODE_PATTERN = /^\d+(:[0-5]\d){0,2}$/;

/** Returns the seconds of "90", "1:30" or "0:01:30", and NaN for any other text. "1.30" could be either. */
export function parseTimecode(text: string): number {
  const timecode = text
    .normalize('NFKC')
    .replace(/\s*:\s*/g, ':')
    .trim();
  if (!TIMECODE_PATTERN.test(timecode)) return NaN;
  return timecode.split(':').reduce((total, part) => total * secondsInMinute + Number(part), 0);
}
