import path from 'node:path';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { ApiError } from '../http/api-error';
import type { MediaFile } from './media-store';

const CONTENT_TYPES: Partial<Record<string, string>> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.webp': 'image/webp',
  '.mp4': 'video/mp4',
};

const UNSATISFIABLE_RANGE = -1;

/** Answers GET or HEAD. A malformed or multipart `Range` gets the whole file, as RFC 9110 allows. */
export function sendMediaFile(
  request: Pick<FastifyRequest, 'headers' | 'method'>,
  reply: FastifyReply,
  key: string,
  file: MediaFile,
): FastifyReply {
  const ranges = parseRange(file.sizeBytes, request.headers.range ?? '', { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    reply.header('content-range', `bytes */${file.sizeBytes}`);
    throw new ApiError(416, 'range_not_satisfiable', `Range lies outside the file's ${file.sizeBytes} bytes`);
  }

  const range =
    typeof ranges !== 'number' && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  if (range !== undefined) {
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }
  reply.headers({
    'accept-ranges': 'bytes',
    'cache-control': 'private, max-age=3600',
    'content-length': range === undefined ? file.sizeBytes : range.end - range.start + 1,
    'content-type': CONTENT_TYPES[path.extname(key)],
  });
  return reply.send(request.method === 'HEAD' ? undefined : file.createStream(range));
}
