import type { Locale } from '@live-chat/protocol';
import { html } from '../html/html';
import type { Mail } from '../mail/mailer';
import { SIGN_IN_STRINGS } from './strings';

interface SignInOffer {
  to: string;
  locale: Locale;
  link: string;
  code: string;
  minutes: number;
}

export function signInMail({ to, locale, link, code, minutes }: SignInOffer): Mail {
  const t = SIGN_IN_STRINGS[locale];
  const body = html`<div
    lang="${locale}"
    style="max-width: 420px; font: 16px/1.5 system-ui, sans-serif"
  >
    <h1 style="font-size: 22px">${t.title}</h1>
    <a
      href="${link}"
      style="display: inline-block; padding: 12px 28px; border-radius: 24px; background: #efa04e; color: #0a0a0a; font-weight: 600; text-decoration: none"
      >${t.signIn}</a
    >
    <p>${t.useCode}</p>
    <p style="font: 600 28px monospace; letter-spacing: 4px">${code}</p>
    <p>${t.validity(minutes)}</p>
  </div>`;
  return {
    to,
    subject: t.title,
    text: [t.useLink, link, '', t.useCode, code, '', t.validity(minutes)].join('\n'),
    html: body.markup,
  };
}
