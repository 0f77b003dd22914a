import { serveStream } from '../worker-stream';
import { crawl } from './crawl';

serveStream(crawl);
