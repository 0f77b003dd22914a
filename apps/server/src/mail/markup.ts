import type { Locale } from '@live-chat/protocol';
import { html, type Html } from '../html/html';

export function mailButton(url: string, label: string): Html {
  return html`<a
    href="${url}"
    style="display: inline-block; padding: 12px 28px; border-radius: 24px; background: #efa04e; color: #0a0a0a; font-weight: 600; text-decoration: none"
    >${label}</a
  >`;
}

export function mailBody(locale: Locale, title: string, content: Html[]): string {
  return html`<div
    lang="${locale}"
    style="max-width: 420px; font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere"
  >
    <h1 style="font-size: 22px">${title}</h1>
    ${content}
  </div>`.markup;
}
