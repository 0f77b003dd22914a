import { buffer } from 'node:stream/consumers';
import { ApiError, type FileImport } from '@live-chat/protocol';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { MINUTE_MS } from '../../time';
import type { IncomingFile } from '../../uploads/incoming-file';
import { startWorker } from '../../workers/start-worker';
import { replaceCatalog } from '../snapshots';
import { SourceError } from '../source-error';
import type { SourceProduct } from '../source-reader';
import { listSources, requireSource, saveSource } from '../sources';
import { streamFrom } from '../worker-stream';
import type { FilePart, ProductFile, SkipReport } from './product-file';

const MAX_IMPORT_MS = 5 * MINUTE_MS;
const MAX_WAITING = 10;
const WORKER_HEAP_MEGABYTES = 1024;

/** Each import has a process of its own, so only two run at a time. */
const inTurn = pLimit(2);

/** Replaces the site's file catalog. A file that is refused changes nothing. */
export async function importFile(
  context: Context,
  siteId: string,
  { name, content }: IncomingFile,
): Promise<FileImport> {
  const bytes = await buffer(content);
  if (inTurn.pendingCount >= MAX_WAITING)
    throw new ApiError('unavailable', 'Many files are being read. Try again in a minute.');
  const file = { bytes, now: context.now().getTime(), shopUrl: await shopUrlOf(context, siteId) };
  return inTurn(async () => {
    const parts = readInWorker(file);
    try {
      const report = (await parts.next()).value as SkipReport;
      const sourceId = await storeProducts(context, { siteId, label: name }, productsIn(parts));
      return { source: await requireSource(context.db, { siteId, sourceId }), ...report };
    } finally {
      await parts.return(undefined);
    }
  });
}

async function shopUrlOf({ db }: Context, siteId: string): Promise<string | undefined> {
  const site = db.selectFrom('sites').select('domains').where('id', '=', siteId);
  const [domain] = JSON.parse((await site.executeTakeFirstOrThrow()).domains) as string[];
  return domain && `https://${domain}`;
}

function readInWorker(input: ProductFile): AsyncGenerator<FilePart> {
  const worker = startWorker('product-file', import.meta.url, WORKER_HEAP_MEGABYTES);
  const signal = AbortSignal.timeout(MAX_IMPORT_MS);
  return streamFrom(worker, { input, signal, onDeath: 'file_too_large' });
}

async function* productsIn(parts: AsyncIterable<FilePart>): AsyncIterable<SourceProduct> {
  for await (const part of parts) if (Array.isArray(part)) yield* part;
}

async function storeProducts(
  context: Context,
  { siteId, label }: { siteId: string; label: string },
  products: AsyncIterable<SourceProduct>,
): Promise<string> {
  const { db, now } = context;
  // No job would finish an import that a crash cut short, so it never counts as "syncing".
  const { id } =
    (await listSources(db, siteId)).find(({ kind }) => kind === 'file') ??
    (await saveSource(
      db,
      { siteId, kind: 'file', label, connection: null, status: 'ready' },
      now(),
    ));
  await replaceCatalog(context, id, products, { label });
  return id;
}

/** What the caller is told about a file that cannot be used. */
export function asRefusal(error: unknown): unknown {
  const isOversize = error instanceof ApiError && error.code === 'too_large';
  const failure = isOversize ? new SourceError('file_too_large') : error;
  if (!(failure instanceof SourceError)) return error;
  const { code, detail, message } = failure;
  const isTooLarge = code === 'file_too_large' || code === 'file_too_many_rows';
  return new ApiError(isTooLarge ? 'too_large' : 'invalid_input', message, undefined, {
    code,
    detail,
  });
}
