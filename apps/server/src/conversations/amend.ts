import { ApiError, type Message } from '@live-chat/protocol';
import type { Change } from './change';

type Amendment = Partial<
  Pick<Message, 'sourceLang' | 'translations' | 'textTranslated' | 'emailedAt'>
>;

/**
 * Changes a stored message, which gets a new revision and goes out as `message:update`.
 * `amend` is given the message as it stands under the lock, and returns null to leave it be.
 */
export function messageAmendment(
  { conversationId, seq }: Pick<Message, 'conversationId' | 'seq'>,
  amend: (message: Message) => Amendment | null,
): Change<Message> {
  return {
    conversationId,
    needs: { seq },
    apply(draft, batch) {
      const message = batch.findMessage(draft, (candidate) => candidate.seq === seq);
      if (!message) throw new ApiError('not_found', 'There is no such message');
      const amendment = amend(message);
      return amendment ? draft.amend({ ...message, ...amendment }) : message;
    },
  };
}
