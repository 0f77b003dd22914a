import { ApiError, ERROR_STATUS } from '@live-chat/protocol';
import { errorCodes, type FastifyReply, type FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ZodError } from 'zod';
import { isOutage, storageUnavailable } from '../db/outage';
import type { Log } from '../log';
import { SECOND_MS } from '../time';

function invalidField(path: string, message = 'Not valid'): ApiError {
  return new ApiError('invalid_input', path === '' ? message : `${path}: ${message}`);
}

/** Fastify and its plugins mark what the client got wrong with a status below 500. */
function refusalByFramework(error: unknown): ApiError | undefined {
  if (!(error instanceof Error && 'statusCode' in error)) return undefined;
  const status = Number(error.statusCode);
  if (status === ERROR_STATUS.too_large) return new ApiError('too_large', error.message);
  if (error instanceof errorCodes.FST_ERR_BAD_URL)
    return invalidField('', 'The address is not valid');
  return status < ERROR_STATUS.internal ? new ApiError('invalid_input', error.message) : undefined;
}

/** What a client is told about any failure, over HTTP or a socket. Logs the unexpected ones. */
export function toApiError(error: unknown, log: Log): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    return invalidField(issue?.path.join('.') ?? '', issue?.message);
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    return invalidField(issue?.instancePath.slice(1).replaceAll('/', '.') ?? '', issue?.message);
  }
  const refusal = refusalByFramework(error);
  if (refusal) return refusal;
  log.error({ err: error }, 'A call failed');
  if (isOutage(error)) return storageUnavailable();
  return new ApiError('internal', 'The server could not complete this. Try again.');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const failure = toApiError(error, request.log);
  if (failure.retryAfterMs !== undefined) {
    reply.header('retry-after', Math.ceil(failure.retryAfterMs / SECOND_MS));
  }
  reply.code(ERROR_STATUS[failure.code]).type('application/json').send({ error: failure.toJSON() });
}
