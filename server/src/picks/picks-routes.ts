import { computePicks } from '@tonelle/engine/picks/compute-picks';
import { listProductShades, type ProductShade } from '@tonelle/engine/picks/shades';
import type { ContentBundle } from '@tonelle/engine/schemas/content';
import { picksQuerySchema, picksSchema } from '@tonelle/engine/schemas/picks';
import { getCaller } from '../auth/access';
import type { RoutePlugin } from '../dependencies';
import { ApiError } from '../http/api-error';

export const picksRoutes: RoutePlugin = (app, { contentCache }, done) => {
  const shadesByBundle = new WeakMap<ContentBundle, ProductShade[]>();

  app.get(
    '/picks',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get the products that match an archetype, an undertone and a skin lightness',
        querystring: picksQuerySchema,
        response: { 200: picksSchema },
      },
    },
    async (request) => {
      const { archetypeId, ...skin } = request.query;
      const content = await contentCache.getPublishedContent(getCaller(request).ageBand);
      const archetype = content.archetypes.find(({ id }) => id === archetypeId);
      if (!archetype)
        throw new ApiError(404, 'not_found', `No published archetype has the id ${archetypeId}`);

      const shades = shadesByBundle.get(content) ?? listProductShades(content.products);
      shadesByBundle.set(content, shades);
      return computePicks(shades, archetype, skin);
    },
  );

  done();
};
