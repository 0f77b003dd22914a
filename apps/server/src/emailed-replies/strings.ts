import type { Locale } from '@live-chat/protocol';

const en = {
  subject: (site: string) => `${site} replied to your message`,
  original: (text: string) => `Translated automatically. Original: ${text}`,
  attachment: (name: string) => `Attachment, in the chat: ${name}`,
  resume: 'Continue the conversation',
  answerByLink: (days: number) =>
    `To answer, use this link: replies to this email are not read. The link works for ${days} days. Anyone who has it can read the conversation.`,
  answerInChat: 'To answer, open the chat again: replies to this email are not read.',
  why: (site: string) =>
    `You get this email because your address was given in the chat of ${site}.`,
  unsubscribe: 'Unsubscribe',
  stopMails: (site: string) => `Stop emails from the chat of ${site}?`,
  unsubscribed: 'You are unsubscribed',
  noMoreMails: (site: string) => `Replies from ${site} now appear in the chat only.`,
  invalidLink: 'This link is no longer valid',
};

export const REPLY_MAIL_STRINGS: Record<Locale, typeof en> = {
  en,
  fr: {
    subject: (site) => `${site} a répondu à votre message`,
    original: (text) => `Traduit automatiquement. Original : ${text}`,
    attachment: (name) => `Pièce jointe, dans le chat : ${name}`,
    resume: 'Reprendre la conversation',
    answerByLink: (days) =>
      `Pour répondre, utilisez ce lien : les réponses à cet e-mail ne sont pas lues. Le lien est valable ${days} jours. Toute personne qui le possède peut lire la conversation.`,
    answerInChat: 'Pour répondre, rouvrez le chat : les réponses à cet e-mail ne sont pas lues.',
    why: (site) =>
      `Vous recevez cet e-mail car votre adresse a été donnée dans le chat de ${site}.`,
    unsubscribe: 'Se désabonner',
    stopMails: (site) => `Ne plus recevoir les e-mails du chat de ${site} ?`,
    unsubscribed: 'Désabonnement confirmé',
    noMoreMails: (site) => `Les réponses de ${site} n’apparaissent plus que dans le chat.`,
    invalidLink: 'Ce lien n’est plus valable',
  },
  es: {
    subject: (site) => `${site} ha respondido a tu mensaje`,
    original: (text) => `Traducción automática. Original: ${text}`,
    attachment: (name) => `Archivo adjunto, en el chat: ${name}`,
    resume: 'Continuar la conversación',
    answerByLink: (days) =>
      `Para responder, usa este enlace: nadie lee las respuestas a este correo. El enlace dura ${days} días. Quien lo tenga puede leer la conversación.`,
    answerInChat: 'Para responder, vuelve a abrir el chat: nadie lee las respuestas a este correo.',
    why: (site) => `Recibes este correo porque se indicó tu dirección en el chat de ${site}.`,
    unsubscribe: 'Darse de baja',
    stopMails: (site) => `¿Dejar de recibir correos del chat de ${site}?`,
    unsubscribed: 'Te has dado de baja',
    noMoreMails: (site) => `Las respuestas de ${site} ahora solo aparecen en el chat.`,
    invalidLink: 'Este enlace ya no es válido',
  },
  de: {
    subject: (site) => `${site} hat auf Ihre Nachricht geantwortet`,
    original: (text) => `Automatisch übersetzt. Original: ${text}`,
    attachment: (name) => `Anhang, im Chat: ${name}`,
    resume: 'Unterhaltung fortsetzen',
    answerByLink: (days) =>
      `Antworten Sie über diesen Link: Antworten auf diese E-Mail werden nicht gelesen. Der Link gilt ${days} Tage. Wer ihn hat, kann die Unterhaltung lesen.`,
    answerInChat:
      'Öffnen Sie zum Antworten wieder den Chat: Antworten auf diese E-Mail werden nicht gelesen.',
    why: (site) =>
      `Sie erhalten diese E-Mail, weil Ihre Adresse im Chat von ${site} angegeben wurde.`,
    unsubscribe: 'Abbestellen',
    stopMails: (site) => `Keine E-Mails mehr aus dem Chat von ${site} erhalten?`,
    unsubscribed: 'E-Mails abbestellt',
    noMoreMails: (site) => `Antworten von ${site} erscheinen jetzt nur noch im Chat.`,
    invalidLink: 'Dieser Link ist nicht mehr gültig',
  },
  it: {
    subject: (site) => `${site} ha risposto al tuo messaggio`,
    original: (text) => `Traduzione automatica. Originale: ${text}`,
    attachment: (name) => `Allegato, nella chat: ${name}`,
    resume: 'Continua la conversazione',
    answerByLink: (days) =>
      `Per rispondere, usa questo link: le risposte a questa email non vengono lette. Il link vale ${days} giorni. Chiunque lo abbia può leggere la conversazione.`,
    answerInChat: 'Per rispondere, riapri la chat: le risposte a questa email non vengono lette.',
    why: (site) =>
      `Ricevi questa email perché il tuo indirizzo è stato indicato nella chat di ${site}.`,
    unsubscribe: 'Annulla l’iscrizione',
    stopMails: (site) => `Non ricevere più email dalla chat di ${site}?`,
    unsubscribed: 'Iscrizione annullata',
    noMoreMails: (site) => `Ora le risposte di ${site} compaiono solo nella chat.`,
    invalidLink: 'Questo link non è più valido',
  },
  pt: {
    subject: (site) => `${site} respondeu à sua mensagem`,
    original: (text) => `Tradução automática. Original: ${text}`,
    attachment: (name) => `Anexo, no chat: ${name}`,
    resume: 'Continuar a conversa',
    answerByLink: (days) =>
      `Para responder, use este link: as respostas a este e-mail não são lidas. O link vale por ${days} dias. Quem o tiver pode ler a conversa.`,
    answerInChat: 'Para responder, abra o chat de novo: as respostas a este e-mail não são lidas.',
    why: (site) => `Você recebe este e-mail porque seu endereço foi informado no chat de ${site}.`,
    unsubscribe: 'Cancelar inscrição',
    stopMails: (site) => `Parar de receber e-mails do chat de ${site}?`,
    unsubscribed: 'Inscrição cancelada',
    noMoreMails: (site) => `As respostas de ${site} agora aparecem só no chat.`,
    invalidLink: 'Este link não é mais válido',
  },
};
