import { ApiError } from '@live-chat/protocol';
import { SECOND_MS } from '../time';

/** A full or failing disk, a broken connection, and PostgreSQL's classes for the same. */
const OUTAGE_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN)|E(NOSPC|DQUOT|CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|HOSTUNREACH|AI_AGAIN)$|(08|53|58)\w{3}$|57P\w{2}$|55000$)/;
/** The PostgreSQL client gives these no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when|Client has encountered a conn)/;

/** Whether the storage failed, and not the call: the same call may work in a moment. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return 'code' in error
    ? OUTAGE_CODE.test(String(error.code))
    : OUTAGE_MESSAGE.test(error.message);
}

export const storageUnavailable = (): ApiError =>
  new ApiError(
    'unavailable',
    'The server cannot store anything now. Try again shortly.',
    SECOND_MS,
  );
