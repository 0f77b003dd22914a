import type { Message } from '@live-chat/protocol';
import { useEffect, useState } from 'preact/hooks';
import { useConnection } from './useConnection';
import { useStore } from './useStore';

const TRANSLATION_WAIT_MS = 2000;

function awaitsTranslation({ sourceLang, translations, text }: Message, language: string): boolean {
  return sourceLang !== language && !(language in translations) && /\p{L}/u.test(text);
}

/**
 * The thread up to the first new reply that is still being translated, which would otherwise flash
 * in the team's language. Nothing waits once the visitor has written after it.
 */
export function useReadableMessages(): readonly Message[] {
  const { client } = useConnection();
  const { messages } = useStore(client.thread.store);
  const { conversation } = useStore(client.store);
  const [isOverdue, setIsOverdue] = useState(false);
  const lastOwnSeq = messages.findLast(({ sender }) => sender === 'visitor')?.seq ?? 0;
  const heldFrom = conversation
    ? messages.findIndex(
        (message) =>
          message.seq > Math.max(lastOwnSeq, conversation.seenByVisitorSeq) &&
          awaitsTranslation(message, conversation.visitor.language),
      )
    : -1;
  const isWaiting = heldFrom >= 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsOverdue(true), TRANSLATION_WAIT_MS);
    return () => {
      clearTimeout(timer);
      setIsOverdue(false);
    };
  }, [isWaiting]);

  return isWaiting && !isOverdue ? messages.slice(0, heldFrom) : messages;
}
