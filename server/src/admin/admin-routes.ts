import { CONTENT_KINDS } from '@tonelle/engine/schemas/content';
import type { RoutePlugin } from '../dependencies';
import { contentEditingRoutes } from './content-editing-routes';
import { ContentIndex } from './content-index';
import { pageRoutes } from './page-routes';
import { productCsvRoutes } from './product-csv-routes';
import { summaryRoutes } from './summary-routes';
import { editorUploadRoutes } from './upload-routes';

export const adminRoutes: RoutePlugin = (app, dependencies, done) => {
  const prefix = '/admin/api';
  const contentIndex = new ContentIndex(dependencies.database);

  for (const kind of CONTENT_KINDS)
    app.register(contentEditingRoutes, { prefix, kind, dependencies, contentIndex });
  for (const plugin of [summaryRoutes, productCsvRoutes, editorUploadRoutes]) {
    app.register(plugin, { ...dependencies, prefix });
  }
  app.register(pageRoutes, dependencies);
  done();
};
