import { ApiError } from '@live-chat/protocol';
import {
  fileImportSchema,
  idSchema,
  newSourceSchema,
  pageSchema,
  productQuerySchema,
  productSchema,
  sourceSchema,
} from '@live-chat/protocol/schemas';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requireSiteAccess, requireWritable } from '../access/site-access';
import type { Context } from '../context';
import type { App } from '../http/app';
import { actorOf, USER_OR_KEY } from '../http/guard';
import { RATE_LIMITS } from '../http/rate-limits';
import { noContent } from '../http/responses';
import { discardRestOfBody, readIncomingFile } from '../uploads/incoming-file';
import { listProducts } from './catalog';
import { asRefusal, importFile } from './files/import-file';
import { connectSource, listSources, removeSource, requestSync, requireSource } from './sources';

const reading = { callers: USER_OR_KEY };
const changing = { callers: USER_OR_KEY, rateLimit: RATE_LIMITS.source };
const siteParams = z.object({ siteId: idSchema });
const sourceParams = siteParams.extend({ sourceId: idSchema });

type SiteRequest = FastifyRequest & { params: { siteId: string } };

/** The team may look. Only the owner may change sources, and on a read-only site only remove them. */
async function permit(
  { db, now }: Context,
  request: SiteRequest,
  action: 'look' | 'change' | 'remove',
): Promise<void> {
  const { siteId } = request.params;
  const access = await requireSiteAccess(db, { ...actorOf(request), siteId }, now());
  if (action !== 'look' && access.role !== 'owner')
    throw new ApiError('forbidden', "Only the owner can change the agent's sources");
  if (action === 'change') requireWritable(access);
}

export function catalogRoutes(app: App, context: Context): void {
  app.get(
    '/sites/:siteId/sources',
    {
      config: reading,
      schema: {
        summary: "The agent's sources, with the state of their last sync",
        params: siteParams,
        response: { 200: pageSchema(sourceSchema) },
      },
    },
    async (request) => {
      await permit(context, request, 'look');
      return { items: await listSources(context.db, request.params.siteId), nextCursor: null };
    },
  );

  app.get(
    '/sites/:siteId/products',
    {
      config: reading,
      schema: {
        summary: "The products of all the site's sources",
        params: siteParams,
        querystring: productQuerySchema,
        response: { 200: pageSchema(productSchema) },
      },
    },
    async (request) => {
      await permit(context, request, 'look');
      return listProducts(context, request.params.siteId, request.query);
    },
  );

  connectionRoutes(app, context);
  fileRoute(app, context);
}

function fileRoute(app: App, context: Context): void {
  app.post(
    '/sites/:siteId/sources/file',
    {
      config: changing,
      onError: discardRestOfBody,
      schema: {
        summary: 'Read the CSV or XLSX in the multipart field `file`, in place of the last one',
        params: siteParams,
        response: { 200: fileImportSchema },
      },
    },
    async (request) => {
      await permit(context, request, 'change');
      try {
        return await importFile(context, request.params.siteId, await readIncomingFile(request));
      } catch (error) {
        throw asRefusal(error);
      }
    },
  );
}

function connectionRoutes(app: App, context: Context): void {
  app.post(
    '/sites/:siteId/sources',
    {
      config: changing,
      schema: {
        summary: "Connect a store or a website, in place of the site's source of that kind",
        params: siteParams,
        body: newSourceSchema,
        response: { 200: sourceSchema },
      },
    },
    async (request) => {
      await permit(context, request, 'change');
      const { kind, url, ...credentials } = request.body;
      return connectSource(context, { ...request.params, kind, url, credentials });
    },
  );

  app.post(
    '/sites/:siteId/sources/:sourceId/sync',
    {
      config: changing,
      schema: {
        summary: 'Read a store or a website again',
        params: sourceParams,
        response: { 200: sourceSchema },
      },
    },
    async (request) => {
      await permit(context, request, 'change');
      const source = await requireSource(context.db, request.params);
      if (source.kind === 'file') throw new ApiError('conflict', 'Upload the file again instead');
      await requestSync(context, source);
      return { ...source, status: 'pending' as const };
    },
  );

  app.delete(
    '/sites/:siteId/sources/:sourceId',
    {
      config: changing,
      schema: {
        summary: 'Remove a source, with its products and pages',
        params: sourceParams,
        response: noContent,
      },
    },
    async (request, reply) => {
      await permit(context, request, 'remove');
      await removeSource(context, await requireSource(context.db, request.params));
      return reply.code(204).send();
    },
  );
}
