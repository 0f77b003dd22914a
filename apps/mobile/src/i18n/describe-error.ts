import { ApiError, ERROR_STATUS, LIMITS, type ErrorCode } from '@live-chat/protocol';
import { HttpsNeeded, ServerUnreachable } from '../api/server-unreachable';
import type { Translate } from './translator';

const limits = {
  characters: LIMITS.messageText,
  megabytes: LIMITS.attachmentBytes / 1024 / 1024,
};

export function describeErrorCode(code: ErrorCode, t: Translate): string {
  // A newer server may know codes that this app does not.
  return code in ERROR_STATUS ? t(`errors.${code}`, limits) : t('errors.unexpected');
}

/** A sentence for anything that was thrown. */
export function describeError(error: unknown, t: Translate): string {
  if (error instanceof ApiError) return describeErrorCode(error.code, t);
  if (error instanceof HttpsNeeded) return t('errors.httpsNeeded');
  return t(error instanceof ServerUnreachable ? 'errors.unreachable' : 'errors.unexpected');
}
