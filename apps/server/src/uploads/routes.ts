import multipart from '@fastify/multipart';
import { attachmentSchema, signedLinkSchema } from '@live-chat/protocol/schemas';
import { create as contentDisposition } from 'content-disposition';
import { z } from 'zod';
import { requireWritable, siteStanding } from '../access/site-access';
import type { Context } from '../context';
import type { UploadRow } from '../db/tables/uploads';
import type { App } from '../http/app';
import { callerOf } from '../http/guard';
import { RATE_LIMITS } from '../http/rate-limits';
import { SECOND_MS } from '../time';
import { discardRestOfBody, readIncomingFile } from './incoming-file';
import { requireRoom } from './room';
import { createUploader, LINK_LIFETIME_MS, linkToUpload, uploadBehindLink } from './uploads';

const PICTURE_TYPE = /^image\/(png|jpeg|gif|webp|avif|heic|heif)$/;

/** Only plain pictures are shown. Anything else, HTML and SVG included, is saved and never run. */
function downloadHeaders({ mime, name, size }: UploadRow): Record<string, string | number> {
  const isPicture = PICTURE_TYPE.test(mime);
  return {
    'content-type': isPicture || mime === 'application/pdf' ? mime : 'application/octet-stream',
    'content-length': size,
    'content-disposition': contentDisposition(name, {
      type: isPicture ? 'inline' : 'attachment',
      fallback: name.replace(/[^ -~]/gu, '_'),
    }),
    'content-security-policy': "default-src 'none'; sandbox",
    'cache-control': `private, max-age=${LINK_LIFETIME_MS / SECOND_MS}`,
  };
}

export async function uploadRoutes(app: App, context: Context): Promise<void> {
  await app.register(multipart);
  const storeUpload = createUploader(context);
  const callers = ['user', 'key', 'visitor'] as const;

  app.post(
    '/uploads',
    {
      config: { callers, rateLimit: RATE_LIMITS.upload },
      onError: discardRestOfBody,
      schema: {
        summary: 'Store the multipart field `file`, to attach to a message',
        response: { 200: attachmentSchema },
      },
    },
    async (request) => {
      const caller = callerOf(request);
      if (caller.kind === 'visitor') {
        requireWritable(await siteStanding(context.db, caller.siteId, context.now()));
        await requireRoom(context, caller);
      }
      return storeUpload(caller, await readIncomingFile(request));
    },
  );

  app.get(
    '/uploads/:key',
    {
      config: { callers },
      schema: {
        summary: 'A short-lived link to a file',
        params: attachmentSchema.pick({ key: true }),
        response: { 200: signedLinkSchema },
      },
    },
    (request) => linkToUpload(context, callerOf(request), request.params.key),
  );

  app.get(
    '/download',
    {
      config: { callers: 'anyone' },
      schema: { hide: true, querystring: z.object({ token: z.string() }) },
    },
    async ({ query }, reply) => {
      const upload = await uploadBehindLink(context, query.token);
      const content = await context.files.read(upload.key);
      return reply.headers(downloadHeaders(upload)).send(content);
    },
  );
}
