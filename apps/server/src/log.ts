import type { FastifyBaseLogger, FastifyServerOptions } from 'fastify';
import type { Settings } from './settings';

/** Log a failure as `log.error({ err }, 'Fixed words')`. */
export type Log = FastifyBaseLogger;

export interface LogStream {
  write(line: string): void;
}

interface LoggedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/**
 * Database, parser and mail errors quote what they were given, which may be a visitor's text.
 * So an error is logged by its type, its code and where it was thrown, and not by its message.
 */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const trace = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: 'code' in error ? String(error.code) : '',
    stack: trace.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}

export function loggerOptions(
  settings: Settings,
  stream?: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level: settings.logLevel,
    stream,
    serializers: {
      err: describeError,
      // The route's pattern, because paths and query strings carry tokens.
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
    },
  };
}
