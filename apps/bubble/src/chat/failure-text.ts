import { LIMITS } from '@live-chat/protocol';
import type { SendFailure } from '@live-chat/sync';
import { fill, t } from './strings';

const TEXTS: Partial<Record<SendFailure, string>> = {
  text_too_long: fill(t.tooLong, LIMITS.messageText),
  too_large: fill(t.tooLarge, LIMITS.attachmentBytes / 2 ** 20),
  upload_failed: t.uploadFailed,
  attachment_missing: t.uploadFailed,
  site_read_only: t.chatUnavailable,
  origin_not_listed: t.chatUnavailable,
};

export const failureText = (failure: SendFailure): string => TEXTS[failure] ?? t.notSent;
