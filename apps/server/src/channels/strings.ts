import type { ChannelEvent, Locale } from '@live-chat/protocol';

type ChannelStrings = Record<ChannelEvent | 'visitor' | 'attachment' | 'test', string>;

export const CHANNEL_STRINGS: Record<Locale, ChannelStrings> = {
  en: {
    new_conversation: 'New conversation',
    visitor_message: 'New message',
    needs_human: 'Waiting for a person',
    visitor: 'Visitor',
    attachment: '(attachment)',
    test: 'Test from Live Chat. This channel works.',
  },
  fr: {
    new_conversation: 'Nouvelle conversation',
    visitor_message: 'Nouveau message',
    needs_human: 'En attente d’une personne',
    visitor: 'Visiteur',
    attachment: '(pièce jointe)',
    test: 'Test de Live Chat. Ce canal fonctionne.',
  },
  es: {
    new_conversation: 'Nueva conversación',
    visitor_message: 'Nuevo mensaje',
    needs_human: 'Esperando a una persona',
    visitor: 'Visitante',
    attachment: '(adjunto)',
    test: 'Prueba de Live Chat. Este canal funciona.',
  },
  de: {
    new_conversation: 'Neue Unterhaltung',
    visitor_message: 'Neue Nachricht',
    needs_human: 'Wartet auf einen Menschen',
    visitor: 'Besucher',
    attachment: '(Anhang)',
    test: 'Test von Live Chat. Dieser Kanal funktioniert.',
  },
  it: {
    new_conversation: 'Nuova conversazione',
    visitor_message: 'Nuovo messaggio',
    needs_human: 'In attesa di una persona',
    visitor: 'Visitatore',
    attachment: '(allegato)',
    test: 'Prova di Live Chat. Questo canale funziona.',
  },
  pt: {
    new_conversation: 'Nova conversa',
    visitor_message: 'Nova mensagem',
    needs_human: 'À espera de uma pessoa',
    visitor: 'Visitante',
    attachment: '(anexo)',
    test: 'Teste do Live Chat. Este canal funciona.',
  },
};
