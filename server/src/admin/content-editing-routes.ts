import {
  bulkResultSchema,
  bulkUpdateSchema,
  BYTES_PER_MEGABYTE,
  contentFilterSchema,
  createPageSchema,
  createRecordSchema,
  listQuerySchema,
  MAX_SELECTION_COUNT,
  selectionSchema,
  usagesSchema,
} from '@tonelle/engine/admin/api';
import { CONTENT_SCHEMAS } from '@tonelle/engine/admin/content-items';
import type { ContentItem, ContentKind } from '@tonelle/engine/schemas/content';
import { contentIdSchema } from '@tonelle/engine/schemas/primitives';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getCaller } from '../auth/access';
import type { ServerDependencies } from '../dependencies';
import type { ContentIndex } from './content-index';
import { readRecord, runContentEdit } from './content-store';
import { deleteContent, findUsages } from './delete-content';
import { saveItem, updateItems } from './save-content';

const EDITOR_ROUTE = { config: { access: 'editor' } } as const;
/** Fits MAX_SELECTION_COUNT ids of the greatest length. */
const SELECTION_ROUTE = { ...EDITOR_ROUTE, bodyLimit: 2 * BYTES_PER_MEGABYTE };

interface ContentRouteOptions {
  kind: ContentKind;
  dependencies: ServerDependencies;
  contentIndex: ContentIndex;
}

/** The routes of one content kind. */
export const contentEditingRoutes: FastifyPluginCallbackZod<ContentRouteOptions> = (app, options, done) => {
  const { kind, dependencies, contentIndex } = options;
  const { database, mediaStore } = dependencies;
  const itemSchema: z.ZodType<ContentItem> = CONTENT_SCHEMAS[kind];
  const recordSchema = createRecordSchema(kind);

  app.get(
    `/${kind}`,
    {
      ...EDITOR_ROUTE,
      schema: {
        summary: `Search ${kind}`,
        querystring: listQuerySchema,
        response: { 200: createPageSchema(kind) },
      },
    },
    async (request) => {
      const { page, pageSize, sort, ...filter } = request.query;
      const records = await contentIndex.findRecords(kind, filter, sort);
      return { records: records.slice((page - 1) * pageSize, page * pageSize), totalCount: records.length };
    },
  );

  app.get(
    `/${kind}/ids`,
    {
      ...EDITOR_ROUTE,
      schema: {
        summary: `List the ids of matching ${kind}`,
        querystring: contentFilterSchema,
        response: { 200: selectionSchema },
      },
    },
    async (request) => {
      const records = await contentIndex.findRecords(kind, request.query, 'updated');
      return { ids: records.slice(0, MAX_SELECTION_COUNT).map((record) => record.item.id) };
    },
  );

  app.get(
    `/${kind}/items/:id`,
    {
      ...EDITOR_ROUTE,
      schema: {
        summary: `Read one of the ${kind}`,
        params: z.object({ id: contentIdSchema }),
        response: { 200: recordSchema },
      },
    },
    (request) => readRecord(database, kind, request.params.id),
  );

  app.post(
    `/${kind}/save`,
    {
      ...EDITOR_ROUTE,
      schema: {
        summary: `Create or replace one of the ${kind}`,
        body: z.object({ item: itemSchema, baseVersion: z.int().nullable() }),
        response: { 200: recordSchema },
      },
    },
    (request) =>
      runContentEdit(dependencies, getCaller(request).userId, (edit) =>
        saveItem(edit, mediaStore, { kind, ...request.body }),
      ),
  );

  app.post(
    `/${kind}/update`,
    {
      ...SELECTION_ROUTE,
      schema: {
        summary: `Set published or isAntiAging on many ${kind}`,
        body: bulkUpdateSchema,
        response: { 200: bulkResultSchema },
      },
    },
    (request) =>
      runContentEdit(dependencies, getCaller(request).userId, (edit) =>
        updateItems(edit, kind, request.body),
      ),
  );

  app.post(
    `/${kind}/usages`,
    {
      ...SELECTION_ROUTE,
      schema: {
        summary: `List the content that uses the selected ${kind}`,
        body: selectionSchema,
        response: { 200: usagesSchema },
      },
    },
    (request) => findUsages(database, kind, request.body.ids),
  );

  app.post(
    `/${kind}/delete`,
    {
      ...SELECTION_ROUTE,
      schema: {
        summary: `Delete the selected ${kind}`,
        body: selectionSchema.extend({ shouldRemoveReferences: z.boolean().default(false) }),
        response: { 200: bulkResultSchema },
      },
    },
    (request) =>
      runContentEdit(dependencies, getCaller(request).userId, (edit) =>
        deleteContent(edit, kind, request.body),
      ),
  );

  done();
};
