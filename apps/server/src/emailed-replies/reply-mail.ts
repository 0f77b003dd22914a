import type { Locale, Message } from '@live-chat/protocol';
import { html, type Html } from '../html/html';
import { mailBody, mailButton } from '../mail/markup';
import type { Mail } from '../mail/mailer';
import { RESUME_DAYS } from './resume';
import { REPLY_MAIL_STRINGS } from './strings';

export interface MailedReply extends Pick<Message, 'text' | 'attachments'> {
  translation: string | null;
}

interface ReplyMail {
  to: string;
  locale: Locale;
  siteName: string;
  replies: MailedReply[];
  resumeUrl: string | undefined;
  unsubscribeUrl: string;
}

interface Passage {
  words: string;
  notes: string[];
}

function passageOf({ text, translation, attachments }: MailedReply, locale: Locale): Passage {
  const t = REPLY_MAIL_STRINGS[locale];
  const files = attachments.map(({ name }) => t.attachment(name));
  return { words: translation ?? text, notes: translation ? [t.original(text), ...files] : files };
}

const smallPrint = (content: string | Html): Html =>
  html`<p style="margin: 8px 0; font-size: 13px; color: #666">${content}</p>`;

function quote({ words, notes }: Passage): Html {
  // prettier-ignore
  const lines = html`<div dir="auto" style="white-space: pre-wrap">${words}</div>`;
  return html`<div style="margin: 0 0 16px; padding-left: 14px; border-left: 3px solid #e5e5e5">
    ${lines} ${notes.map(smallPrint)}
  </div>`;
}

export function replyMail(mail: ReplyMail): Mail {
  const { to, locale, siteName, resumeUrl, unsubscribeUrl } = mail;
  const t = REPLY_MAIL_STRINGS[locale];
  const subject = t.subject(siteName.replace(/\s+/g, ' '));
  const passages = mail.replies.map((reply) => passageOf(reply, locale));
  const howToAnswer = resumeUrl ? t.answerByLink(RESUME_DAYS) : t.answerInChat;
  const footer = html`${t.why(siteName)}
    <a href="${unsubscribeUrl}" style="color: inherit">${t.unsubscribe}</a>`;
  return {
    to,
    subject,
    text: [
      ...passages.map(({ words, notes }) => [words, ...notes].join('\n').trim()),
      ...(resumeUrl ? [`${t.resume}\n${resumeUrl}`] : []),
      howToAnswer,
      `${t.why(siteName)}\n${t.unsubscribe}\n${unsubscribeUrl}`,
    ].join('\n\n'),
    html: mailBody(locale, subject, [
      ...passages.map(quote),
      ...(resumeUrl ? [mailButton(resumeUrl, t.resume)] : []),
      html`<p>${howToAnswer}</p>`,
      smallPrint(footer),
    ]),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}
