import { nearestLocale, type Locale } from '@live-chat/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { html, type Html } from './html';

interface Page {
  locale: Locale;
  title: string;
  head?: Html;
  body: Html;
}

const BASE_STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --canvas: #fff;
    --surface: #f0f0f0;
    --border: #e5e5e5;
    --text: #0a0a0a;
    --secondary: #666;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --canvas: #242424;
      --surface: #303030;
      --border: #383838;
      --text: #e5e5e5;
      --secondary: #b8b8b8;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    background: var(--canvas);
    color: var(--text);
    font:
      16px/1.5 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1 {
    margin: 0;
    font-size: 28px;
    font-weight: 600;
    line-height: 1.2;
  }
  p {
    margin: 0;
    color: var(--secondary);
  }
  .notice {
    display: grid;
    align-content: center;
    gap: 12px;
    max-width: 400px;
    min-height: 100dvh;
    margin: auto;
    padding: 24px;
  }
  .notice p {
    margin-bottom: 12px;
  }
  .button {
    padding: 14px 20px;
    border-radius: 26px;
    background: var(--surface);
    color: inherit;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
  }
  .button.primary {
    background: #efa04e;
    color: #0a0a0a;
  }
  .button:hover,
  .button:active {
    opacity: 0.85;
  }
</style>`;

export function browserLocale(request: FastifyRequest): Locale {
  const [firstChoice = ''] = (request.headers['accept-language'] ?? '').split(/[,;]/);
  return nearestLocale(firstChoice);
}

/** Lets a page run this server's scripts and no others. Product photos come from anywhere. */
export function allowOwnScripts(
  reply: FastifyReply,
  publicUrl: string,
  reportsOrigin = '',
): FastifyReply {
  const own = `'self' ${publicUrl}`;
  const policy = [
    `default-src ${own}`,
    `connect-src ${own} ${publicUrl.replace(/^http/, 'ws')} blob: data: ${reportsOrigin}`.trim(),
    'img-src * blob: data:',
    "style-src 'self' 'unsafe-inline'",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ];
  return reply.header('content-security-policy', policy.join('; '));
}

export function pageMarkup({ locale, title, head, body }: Page): string {
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${head ?? []} ${BASE_STYLE}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

export function sendPage(reply: FastifyReply, publicUrl: string, page: Page): FastifyReply {
  return allowOwnScripts(reply, publicUrl).type('text/html; charset=utf-8').send(pageMarkup(page));
}

/** A page that is a heading, with a few lines or buttons beneath it. */
export function sendNotice(reply: FastifyReply, publicUrl: string, page: Page): FastifyReply {
  const body = html`<main class="notice">
    <h1>${page.title}</h1>
    ${page.body}
  </main>`;
  return sendPage(reply, publicUrl, { ...page, body });
}
