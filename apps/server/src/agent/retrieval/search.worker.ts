import type { Call, Reply } from './search-process';
import { SiteIndexes } from './site-indexes';

const indexes = new SiteIndexes();

function replyTo({ id, method, args }: Call): Reply {
  try {
    return { id, result: Reflect.apply(indexes[method].bind(indexes), undefined, args) };
  } catch (error) {
    return { id, error };
  }
}

process.on('message', (call: Call) => process.send?.(replyTo(call)));
