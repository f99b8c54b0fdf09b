import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { errorResponseSchema } from '@tonelle/engine/schemas/api';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export const OPENAPI_OPTIONS: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Tonelle API', version: '1.1.0' },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  },
  /** Documents each route's access level and the shared error format. */
  transform: (input) => {
    const access = input.route.config?.access;
    const schema = {
      ...input.schema,
      security: access === 'public' ? [] : [{ session: access === 'editor' ? ['editor'] : [] }],
      response: Object.assign({ default: errorResponseSchema }, input.route.schema?.response),
    };
    return jsonSchemaTransform({ ...input, schema });
  },
};
