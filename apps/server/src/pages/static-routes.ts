import { extname } from 'node:path';
import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { AssetFolders } from '../asset-folders';
import type { Context } from '../context';
import { allowOwnScripts } from '../html/page';
import type { App } from '../http/app';
import { DAY_MS, MINUTE_MS } from '../time';

/** A hash of the content in a file's name, as esbuild and Expo write it. */
const CONTENT_HASH = /[.-]([\dA-Z]{8}|[\da-f]{32})[.@][^/]*$/;

const FOR_EVER = { maxAge: 365 * DAY_MS, immutable: true };
const ASK_EACH_TIME = { maxAge: 0 };
/** Shops load the loader on every page, under a name that cannot change. */
const BRIEFLY = { maxAge: 5 * MINUTE_MS };

const page = { config: { callers: 'anyone' }, schema: { hide: true } } as const;
const folder = { ...page, schema: { ...page.schema, params: z.object({ '*': z.string() }) } };

/** Serves the built bubble and website. Compression applies to these routes alone. */
export async function staticRoutes(
  parent: App,
  context: Context,
  assets: AssetFolders,
): Promise<void> {
  const { sentryDsn } = context.settings;
  await parent.register(async (app: App) => {
    await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
    await app.register(fastifyStatic, { serve: false, acceptRanges: false, dotfiles: 'ignore' });

    app.get('/bubble.js', page, (_request, reply) =>
      reply.sendFile('bubble.js', assets.bubble, BRIEFLY),
    );
    app.get('/bubble/*', folder, ({ params }, reply) =>
      sendBuiltFile(reply, params['*'], assets.bubble),
    );

    for (const path of ['/', '/app'])
      app.get(path, page, (_request, reply) => reply.redirect('/app/'));
    app.get('/app/*', folder, ({ params: { '*': path } }, reply) => {
      const isScreen = extname(path) === '';
      allowOwnScripts(reply, context.publicUrl(), sentryDsn && new URL(sentryDsn).origin);
      return sendBuiltFile(reply, isScreen ? 'index.html' : path, assets.website);
    });
  });
}

function sendBuiltFile(reply: FastifyReply, path: string, root: string): FastifyReply {
  return reply.sendFile(path, root, CONTENT_HASH.test(path) ? FOR_EVER : ASK_EACH_TIME);
}
