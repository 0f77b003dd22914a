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

/** A link that does more than sign in says so, under a title of its own. */
export function signInMail(
  { to, locale, server, token, code, minutes }: SignInOffer,
  purpose?: { title: string; warning: string },
): Mail {
  const t = SIGN_IN_STRINGS[locale];
  const title = purpose?.title ?? t.title;
  const warnings = purpose ? [purpose.warning] : [];
  const link = `${server}/auth/link?token=${token}`;
  return {
    to,
    subject: title,
    text: [...warnings, t.useLink, link, '', t.useCode, code, '', t.validity(minutes)].join('\n'),
    html: mailBody(locale, title, [
      ...warnings.map((warning) => html`<p>${warning}</p>`),
      mailButton(link, t.signIn),
      html`<p>${t.useCode}</p>
        <p style="font: 600 28px monospace; letter-spacing: 4px">${code}</p>
        <p>${t.validity(minutes)}</p>`,
    ]),
  };
}
