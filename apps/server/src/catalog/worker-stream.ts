import { on, once } from 'node:events';
import type { ChildProcess, Serializable } from 'node:child_process';
import type { SourceErrorCode } from '@live-chat/protocol';
import { knownFailure, SourceError } from './source-error';

type Reply<Item> =
  | { type: 'item'; item: Item }
  | { type: 'end' }
  | { type: 'failure'; code: SourceErrorCode; detail: string | null };

interface Task {
  input: Serializable;
  signal: AbortSignal;
  /** What it means when the worker dies, as it does when it runs out of memory. */
  onDeath: SourceErrorCode;
}

/** Yields what the worker's `serveStream` yields, asking for one item at a time, then ends it. */
export async function* streamFrom<Item>(
  worker: ChildProcess,
  { input, signal, onDeath }: Task,
): AsyncGenerator<Item> {
  // A send fails only if the worker has died, which ends the loop below.
  const send = (message: Serializable): boolean => worker.send(message, () => undefined);
  try {
    const replies = on(worker, 'message', { signal, close: ['disconnect'] });
    send(input);
    for await (const [reply] of replies as AsyncIterable<[Reply<Item>]>) {
      if (reply.type === 'end') return;
      if (reply.type === 'failure') throw new SourceError(reply.code, reply.detail);
      yield reply.item;
      send('next');
    }
    throw new SourceError(onDeath);
  } finally {
    worker.kill('SIGKILL');
  }
}

/** The whole life of a worker process. */
export function serveStream<Item>(produce: (input: never) => AsyncIterable<Item>): void {
  const send = (reply: Reply<Item>): unknown => process.send?.(reply);
  const serve = async (input: never): Promise<void> => {
    try {
      for await (const item of produce(input)) {
        send({ type: 'item', item });
        await once(process, 'message');
      }
      send({ type: 'end' });
    } catch (error) {
      const failure = knownFailure(error);
      if (!failure) throw error;
      send({ type: 'failure', code: failure.code, detail: failure.detail });
    }
  };
  process.once('disconnect', () => process.exit());
  process.once('message', (input) => void serve(input as never));
}
