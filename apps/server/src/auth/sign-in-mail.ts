import type { Locale } from '@live-chat/protocol';
import { html } from '../html/html';
import type { Mail } from '../mail/mailer';
import { mailBody, mailButton } from '../mail/markup';
import { SIGN_IN_STRINGS } from './strings';

export interface SignInOffer {
  to: string;
  locale: Locale;
  /** The server's public address. */
  server: string;
  token: string;
  code: string;
  minutes: number;
}

export function signInMail({ to, locale, server, token, code, minutes }: SignInOffer): Mail {
  const t = SIGN_IN_STRINGS[locale];
  const link = `${server}/auth/link?token=${token}`;
  return {
    to,
    subject: t.title,
    text: [t.useLink, link, '', t.useCode, code, '', t.validity(minutes)].join('\n'),
    html: mailBody(locale, t.title, [
      mailButton(link, t.signIn),
      html`<p>${t.useCode}</p>
        <p style="font: 600 28px monospace; letter-spacing: 4px">${code}</p>
        <p>${t.validity(minutes)}</p>`,
    ]),
  };
}
