import multipart from '@fastify/multipart';
import { MAX_PHOTO_BYTES, uploadResponseSchema } from '@tonelle/engine/schemas/api';
import { CAPTURE_KINDS } from '@tonelle/engine/schemas/vocabulary';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getCaller } from '../auth/access';
import type { RoutePlugin } from '../dependencies';
import { createCaptureError, throwAnalysisError } from '../http/analysis-errors';
import { ApiError } from '../http/api-error';
import { enforceRateLimit } from '../http/rate-limits';
import { findUpload, storePhoto } from './photos';

const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

async function readPhotoPart(request: Pick<FastifyRequest, 'headers' | 'raw' | 'file'>): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createCaptureError('image_too_large');
  }
  function throwMalformedBody(): never {
    throw new ApiError(
      400,
      'invalid_request',
      'The body must be complete multipart/form-data with a file named "photo"',
    );
  }

  // request.file() never settles for a client that has already disconnected.
  if (request.raw.destroyed) throwMalformedBody();
  const part = await request.file().catch(throwMalformedBody);
  if (part?.fieldname !== 'photo') throwMalformedBody();
  // Without Content-Length, an oversized body would otherwise be read to its end.
  part.file.once('limit', () => part.file.destroy());
  const bytes = await part.toBuffer().catch(() => null);
  if (part.file.truncated) throw createCaptureError('image_too_large');
  return bytes ?? throwMalformedBody();
}

export const photoUploadRoutes: RoutePlugin = (app, dependencies, done) => {
  const { database, analyzer, mediaStore } = dependencies;
  app.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 },
    throwFileSizeLimit: false,
  });

  app.post(
    '/media',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Check and store the photo in the multipart field "photo"',
        querystring: z.object({ id: z.uuid(), kind: z.enum(CAPTURE_KINDS) }),
        response: { 201: uploadResponseSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getCaller(request);
      const { id: uploadId, kind } = request.query;
      await enforceRateLimit(dependencies, 'uploadsPerMember', userId);
      const bytes = await readPhotoPart(request);

      const earlierUpload = await findUpload(database, userId, uploadId);
      if (earlierUpload?.isStored === true && (await mediaStore.findFile(earlierUpload.key)) !== null) {
        return reply.code(201).send({ key: earlierUpload.key });
      }

      const capture = await analyzer.prepareCapture(kind, bytes).catch(throwAnalysisError);
      if (capture.errorCode !== null) throw createCaptureError(capture.errorCode);
      return reply.code(201).send({ key: await storePhoto(dependencies, userId, uploadId, capture.jpeg) });
    },
  );

  done();
};
