import type { Message } from '@live-chat/protocol';
import { messageAmendment } from '../conversations/amend';
import type { Change } from '../conversations/change';

/** A line turned out to be in another language. If it is the visitor's, so is the visitor. */
export function languageCorrection(message: Message, language: string): Change<Message> {
  const amendment = messageAmendment(message, () => ({ sourceLang: language }));
  return {
    ...amendment,
    apply(draft, batch) {
      const corrected = amendment.apply(draft, batch);
      if (message.sender === 'visitor') draft.updateVisitor({ language });
      return corrected;
    },
  };
}

interface Outcome {
  language: string;
  /** Null if it failed. */
  text: string | null;
  isForOtherSide: boolean;
}

/** A translation is stored once. A failure gives way to a later success. */
export function translationOutcome(
  message: Message,
  { language, text, isForOtherSide }: Outcome,
): Change<Message> {
  return messageAmendment(message, ({ translations, sourceLang }) => {
    const held = translations[language];
    if (typeof held === 'string' || held === text || sourceLang !== message.sourceLang) return null;
    return {
      translations: { ...translations, [language]: text },
      ...(isForOtherSide && { textTranslated: text }),
    };
  });
}
