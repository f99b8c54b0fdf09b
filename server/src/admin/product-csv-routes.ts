import { BYTES_PER_MEGABYTE, contentFilterSchema } from '@tonelle/engine/admin/api';
import { createContentMatcher, getSearchText } from '@tonelle/engine/admin/content-filter';
import {
  importReportSchema,
  importRequestSchema,
  MAX_IMPORT_MEGABYTES,
} from '@tonelle/engine/admin/csv/import-api';
import { getCaller } from '../auth/access';
import type { RoutePlugin } from '../dependencies';
import { readItems, runContentEdit, writeItems } from './content-store';
import { exportProducts, prepareImport } from './product-csv';

/** JSON escaping doubles each quote and line end of the file. */
const IMPORT_BODY_LIMIT_BYTES = 2 * MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE;

export const productCsvRoutes: RoutePlugin = (app, dependencies, done) => {
  const { contentCache } = dependencies;
  const config = { access: 'editor' } as const;
  const importRoute = { config, bodyLimit: IMPORT_BODY_LIMIT_BYTES };
  const importSchema = { body: importRequestSchema, response: { 200: importReportSchema } };

  app.post(
    '/products/import-preview',
    { ...importRoute, schema: { ...importSchema, summary: 'Report what importing a CSV file would do' } },
    async (request) => {
      const { products } = await contentCache.getAllContent();
      return (await prepareImport(request.body, products)).report;
    },
  );

  app.post(
    '/products/import',
    { ...importRoute, schema: { ...importSchema, summary: 'Import the valid rows of a CSV file' } },
    (request) =>
      runContentEdit(dependencies, getCaller(request).userId, async (edit) => {
        const products = await readItems(edit.transaction, 'products');
        const { report, changedProducts } = await prepareImport(request.body, products);
        await writeItems(edit, 'products', changedProducts);
        return report;
      }),
  );

  app.get(
    '/products/export',
    { config, schema: { summary: 'Export the matching products as CSV', querystring: contentFilterSchema } },
    async (request, reply) => {
      const isMatch = createContentMatcher(request.query);
      const { products } = await contentCache.getAllContent();
      const matches = products.filter((product) => isMatch(product, getSearchText(product)));
      return reply.type('text/csv; charset=utf-8').send(await exportProducts(matches));
    },
  );

  done();
};
