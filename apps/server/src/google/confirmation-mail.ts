import type { Locale } from '@live-chat/protocol';
import { signInMail, type SignInOffer } from '../auth/sign-in-mail';
import type { Mail } from '../mail/mailer';

const WORDING: Record<Locale, { title: string; warning: string }> = {
  en: {
    title: 'Connect Google to Live Chat',
    warning:
      'Continue only if you just chose Google to sign in. That Google account will then open your Live Chat account.',
  },
  fr: {
    title: 'Associer Google à Live Chat',
    warning:
      'Continuez seulement si vous venez de choisir Google pour vous connecter. Ce compte Google ouvrira ensuite votre compte Live Chat.',
  },
  es: {
    title: 'Conecta Google con Live Chat',
    warning:
      'Continúa solo si acabas de elegir Google para iniciar sesión. Esa cuenta de Google abrirá después tu cuenta de Live Chat.',
  },
  de: {
    title: 'Google mit Live Chat verbinden',
    warning:
      'Fahren Sie nur fort, wenn Sie gerade Google zur Anmeldung gewählt haben. Dieses Google-Konto öffnet dann Ihr Live-Chat-Konto.',
  },
  it: {
    title: 'Collega Google a Live Chat',
    warning:
      'Continua solo se hai appena scelto Google per accedere. Quell’account Google aprirà poi il tuo account Live Chat.',
  },
  pt: {
    title: 'Conectar o Google ao Live Chat',
    warning:
      'Continue apenas se você acabou de escolher o Google para entrar. Essa conta Google passará a abrir sua conta do Live Chat.',
  },
};

export function confirmationMail(offer: SignInOffer): Mail {
  return signInMail(offer, WORDING[offer.locale]);
}
