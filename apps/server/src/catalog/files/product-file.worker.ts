import { serveStream } from '../worker-stream';
import { readProductFile } from './product-file';

serveStream(readProductFile);
