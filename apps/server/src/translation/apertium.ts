import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import type { Engine } from './engine';

/** Each language's modes into and out of Spanish, which is the one that all of them pair with. */
const MODES = new Map([
  ['es', { into: [], outOf: [] }],
  ['en', { into: ['eng-spa'], outOf: ['spa-eng'] }],
  ['fr', { into: ['fr-es'], outOf: ['es-fr'] }],
  ['it', { into: ['ita-spa'], outOf: ['spa-ita'] }],
  ['pt', { into: ['pt-es'], outOf: ['es-pt'] }],
]);

async function runApertium(options: string[], text: string, signal: AbortSignal): Promise<string> {
  signal.throwIfAborted();
  // Apertium opens /dev/stdin, which takes a real pipe, and Node gives a child a socket.
  const pipeline = spawn('sh', ['-c', 'cat | nice -n 5 apertium "$@"', 'sh', ...options], {
    stdio: ['pipe', 'pipe', 'ignore'],
    // A group of its own, so that its dozen programs can be ended together.
    detached: true,
  });
  const end = (): void => {
    const isRunning = pipeline.exitCode === null && pipeline.signalCode === null;
    if (pipeline.pid && isRunning) process.kill(-pipeline.pid, 'SIGKILL');
  };
  signal.addEventListener('abort', end);
  try {
    // If it ends without reading, its exit code tells.
    pipeline.stdin.on('error', () => undefined).end(text);
    const [output] = await Promise.all([readText(pipeline.stdout), once(pipeline, 'close')]);
    if (pipeline.exitCode !== 0 || output.trim() === '') throw new Error('Apertium failed');
    // It leaves a gap where it drops a word.
    return output.replace(/ {2,}/g, ' ').replace(/^ /gm, '').trim();
  } finally {
    signal.removeEventListener('abort', end);
  }
}

/** One run a text, so that nothing rests in memory and no two people's words share a stream. */
export function apertium(dataFolder: string | undefined): Engine {
  const options = ['-u', ...(dataFolder ? ['-d', dataFolder] : [])];
  return async ({ text, from, to }, signal) => {
    const [source, target] = [MODES.get(from), MODES.get(to)];
    if (!source || !target) return null;
    // It would take this character for the end of the text.
    let result = text.replaceAll('\uffff', ' ');
    for (const mode of [...source.into, ...target.outOf]) {
      result = await runApertium([...options, mode], result, signal);
    }
    return result;
  };
}
