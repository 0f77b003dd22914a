import type { Locale } from '@live-chat/protocol';

const en = {
  title: 'Join a team on Live Chat',
  chooseWhere: 'Choose where to continue. You will sign in first, if you have not yet.',
  invalid: 'Invite no longer valid',
  askAgain: 'It was used, was revoked or has expired. Ask for a new link.',
};

export const INVITE_STRINGS: Record<Locale, typeof en> = {
  en,
  fr: {
    title: 'Rejoindre une équipe sur Live Chat',
    chooseWhere: 'Choisissez où continuer. Vous vous connecterez d’abord, si besoin.',
    invalid: 'Cette invitation n’est plus valable',
    askAgain: 'Elle a été utilisée, révoquée ou a expiré. Demandez un nouveau lien.',
  },
  es: {
    title: 'Únete a un equipo en Live Chat',
    chooseWhere: 'Elige dónde continuar. Antes iniciarás sesión, si aún no lo has hecho.',
    invalid: 'La invitación ya no es válida',
    askAgain: 'Ya se usó, se revocó o caducó. Pide un enlace nuevo.',
  },
  de: {
    title: 'Einem Team in Live Chat beitreten',
    chooseWhere: 'Wähle, wo es weitergeht. Falls nötig, meldest du dich zuerst an.',
    invalid: 'Einladung nicht mehr gültig',
    askAgain: 'Sie wurde benutzt, widerrufen oder ist abgelaufen. Bitte um einen neuen Link.',
  },
  it: {
    title: 'Entra in un team su Live Chat',
    chooseWhere: 'Scegli dove continuare. Prima accederai, se non l’hai già fatto.',
    invalid: 'L’invito non è più valido',
    askAgain: 'È stato usato, revocato o è scaduto. Chiedi un nuovo link.',
  },
  pt: {
    title: 'Entrar numa equipa no Live Chat',
    chooseWhere: 'Escolha onde continuar. Primeiro inicia sessão, se ainda não o fez.',
    invalid: 'O convite já não é válido',
    askAgain: 'Foi usado, revogado ou expirou. Peça um novo link.',
  },
};
