import assert from 'node:assert';
import { arrayBuffer, buffer } from 'node:stream/consumers';
import { BYTES_PER_MEGABYTE, MAX_IMAGE_MEGABYTES, MAX_VIDEO_MEGABYTES } from '@tonelle/engine/admin/api';
import { checkVideo } from '@tonelle/engine/admin/video-check';
import { MAX_PHOTO_PIXELS, uploadResponseSchema } from '@tonelle/engine/schemas/api';
import type { FastifyRequest } from 'fastify';
import sharp from 'sharp';
import type { RoutePlugin } from '../dependencies';
import { ApiError } from '../http/api-error';
import { storeEditorUpload } from '../media/editor-uploads';

const IMAGE_FORMATS = ['jpeg', 'png', 'webp'];
/** A full-width image on the densest phones. */
const MAX_IMAGE_SIDE_PX = 1600;
const WEBP_QUALITY = 85;

/** Node ends a body at its Content-Length, so checking the header bounds the upload before any of it is read. */
function assertContentLength({ headers }: Pick<FastifyRequest, 'headers'>, maxMegabytes: number): void {
  const contentLength = headers['content-length'];
  if (contentLength === undefined) throw new ApiError(411, 'length_required', 'Content-Length is required');
  if (Number(contentLength) > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new ApiError(
      413,
      'payload_too_large',
      `Content-Length ${contentLength} exceeds ${maxMegabytes} MB`,
    );
  }
}

/** Returns an upright sRGB WebP image without metadata. */
async function convertImage(bytes: Buffer): Promise<Buffer> {
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_PHOTO_PIXELS, autoOrient: true });
    const { format } = await image.metadata();
    assert(IMAGE_FORMATS.includes(format), `Unsupported image format ${format}`);
    return await image
      .resize(MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: WEBP_QUALITY })
      .toBuffer();
  } catch (error) {
    const message = `This image can’t be read. Use a JPEG, PNG or WebP of up to ${MAX_PHOTO_PIXELS / 1e6} megapixels.`;
    throw new ApiError(422, 'unreadable_image', message, { cause: error });
  }
}

/** Each route takes the file itself as the request body. */
export const editorUploadRoutes: RoutePlugin = (app, dependencies, done) => {
  const { mediaStore } = dependencies;
  const config = { access: 'editor' } as const;
  const response = { 201: uploadResponseSchema };

  // Leaves the body unread, for the handlers to stream from `request.raw`.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _payload, parserDone) => parserDone(null));

  app.post(
    '/images',
    { config, schema: { summary: 'Upload an image', response } },
    async (request, reply) => {
      assertContentLength(request, MAX_IMAGE_MEGABYTES);
      const image = await convertImage(await buffer(request.raw));
      return reply.code(201).send({ key: await storeEditorUpload(dependencies, 'webp', image) });
    },
  );

  app.post('/videos', { config, schema: { summary: 'Upload a video', response } }, async (request, reply) => {
    assertContentLength(request, MAX_VIDEO_MEGABYTES);
    const key = await storeEditorUpload(dependencies, 'mp4', request.raw);
    const file = await mediaStore.findFile(key);
    assert(file !== null, `${key} is absent after it was written`);

    const check = await checkVideo({
      sizeBytes: file.sizeBytes,
      readBytes: (start, end) => arrayBuffer(file.createStream({ start, end: end - 1 })),
    });
    if (!check.isPlayable) {
      await mediaStore.removeFile(key);
      throw new ApiError(422, 'unplayable_video', check.reason);
    }
    return reply.code(201).send({ key });
  });

  done();
};
