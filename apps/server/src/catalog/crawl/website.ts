import { startWorker } from '../../workers/start-worker';
import { readPages } from '../catalog';
import type { SourceItem, SourceReader } from '../source-reader';
import { streamFrom } from '../worker-stream';
import type { CrawlTask } from './crawl';

/** Parsing a heavy page takes long enough to be felt in the chat, so a worker does the crawl. */
export const readWebsite: SourceReader = async function* (context, { url, siteId, signal }) {
  const input: CrawlTask = {
    url,
    allowPrivateUrls: context.settings.allowPrivateUrls,
    knownUrls: (await readPages(context.db, siteId)).map((page) => page.url),
  };
  const worker = startWorker('crawl', import.meta.url);
  yield* streamFrom<SourceItem>(worker, { input, signal, onDeath: 'sync_failed' });
};
