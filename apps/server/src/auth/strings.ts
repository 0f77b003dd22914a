import type { Locale } from '@live-chat/protocol';

const en = {
  title: 'Sign in to Live Chat',
  useLink: 'Open this link to sign in:',
  signIn: 'Sign in',
  useCode: 'Or type this code in the app:',
  validity: (minutes: number): string =>
    `It works once, for ${minutes} minutes. If you did not ask for it, ignore this email.`,
  chooseWhere: 'Choose where to continue. The link works once.',
  openApp: 'Open the app',
  continueInBrowser: 'Continue in browser',
};

export const SIGN_IN_STRINGS: Record<Locale, typeof en> = {
  en,
  fr: {
    title: 'Connexion à Live Chat',
    useLink: 'Ouvrez ce lien pour vous connecter :',
    signIn: 'Se connecter',
    useCode: 'Ou saisissez ce code dans l’application :',
    validity: (minutes) =>
      `Il est valable une seule fois, pendant ${minutes} minutes. Si vous n’avez rien demandé, ignorez cet e-mail.`,
    chooseWhere: 'Choisissez où continuer. Le lien ne sert qu’une fois.',
    openApp: 'Ouvrir l’application',
    continueInBrowser: 'Continuer dans le navigateur',
  },
  es: {
    title: 'Inicia sesión en Live Chat',
    useLink: 'Abre este enlace para iniciar sesión:',
    signIn: 'Iniciar sesión',
    useCode: 'O escribe este código en la aplicación:',
    validity: (minutes) =>
      `Sirve una sola vez, durante ${minutes} minutos. Si no lo has pedido, ignora este correo.`,
    chooseWhere: 'Elige dónde continuar. El enlace sirve una sola vez.',
    openApp: 'Abrir la aplicación',
    continueInBrowser: 'Continuar en el navegador',
  },
  de: {
    title: 'Bei Live Chat anmelden',
    useLink: 'Öffnen Sie diesen Link, um sich anzumelden:',
    signIn: 'Anmelden',
    useCode: 'Oder geben Sie diesen Code in der App ein:',
    validity: (minutes) =>
      `Er gilt einmal und für ${minutes} Minuten. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.`,
    chooseWhere: 'Wählen Sie, wo es weitergeht. Der Link gilt nur einmal.',
    openApp: 'App öffnen',
    continueInBrowser: 'Im Browser fortfahren',
  },
  it: {
    title: 'Accedi a Live Chat',
    useLink: 'Apri questo link per accedere:',
    signIn: 'Accedi',
    useCode: 'Oppure digita questo codice nell’app:',
    validity: (minutes) =>
      `Vale una sola volta, per ${minutes} minuti. Se non l’hai richiesto, ignora questa email.`,
    chooseWhere: 'Scegli dove continuare. Il link vale una sola volta.',
    openApp: 'Apri l’app',
    continueInBrowser: 'Continua nel browser',
  },
  pt: {
    title: 'Entrar no Live Chat',
    useLink: 'Abra este link para entrar:',
    signIn: 'Entrar',
    useCode: 'Ou digite este código no app:',
    validity: (minutes) =>
      `Ele vale uma única vez, por ${minutes} minutos. Se você não o pediu, ignore este e-mail.`,
    chooseWhere: 'Escolha onde continuar. O link vale uma única vez.',
    openApp: 'Abrir o app',
    continueInBrowser: 'Continuar no navegador',
  },
};
