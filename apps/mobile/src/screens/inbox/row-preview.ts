import type { Conversation, LastMessage } from '@live-chat/protocol';
import type { OutboxEntry, Typist } from '@live-chat/sync';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/Text';
import type { Translate } from '../../i18n';

/** The middle line of a row. */
export interface RowPreview {
  icon?: IconName;
  /** What the icon says, where the words beside it do not. */
  iconLabel?: string;
  prefix?: string;
  prefixTone?: Tone;
  text: string;
  tone?: Tone;
  /** Says that there is a draft, when something more pressing has the line. */
  aside?: string;
}

export interface RowActivity {
  conversation: Conversation;
  typist?: Typist;
  /** The first failed message, or else the last one queued. */
  unsent?: OutboxEntry;
  draft?: string;
}

const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** A message's text or, if it has none, "Photo" or "File". */
export function messageLine(
  { text, attachment }: Pick<LastMessage, 'text' | 'attachment'>,
  t: Translate,
): string {
  return oneLine(text) || (attachment ? t(`inbox.row.${attachment}`) : '');
}

/** The most pressing thing leads. A draft never hides what a visitor has just written. */
export function rowPreview(activity: RowActivity, userId: string, t: Translate): RowPreview {
  const { conversation, typist, unsent } = activity;
  const draft = oneLine(activity.draft ?? '');
  const aside = draft ? t('inbox.row.hasDraft') : undefined;
  if (unsent) return { ...unsentPreview(unsent, t), aside };
  if (typist) return { text: typingLine(typist, t), tone: 'agent', aside };
  if (draft && conversation.unreadForTeam === 0)
    return { prefix: t('inbox.row.draft'), prefixTone: 'accent', text: draft };
  return { ...lastMessagePreview(conversation, userId, t), aside };
}

function unsentPreview({ failure, text, file }: OutboxEntry, t: Translate): RowPreview {
  const line = file?.name ?? oneLine(text);
  return failure
    ? { icon: 'alert', prefix: t('inbox.row.failed'), prefixTone: 'error', text: line }
    : { icon: 'clock', prefix: t('inbox.row.queued'), text: line };
}

function typingLine({ memberName }: Typist, t: Translate): string {
  return memberName ? t('inbox.row.teammateTyping', { name: memberName }) : t('inbox.row.typing');
}

function lastMessagePreview(conversation: Conversation, userId: string, t: Translate): RowPreview {
  const { lastMessage, seenByVisitorSeq } = conversation;
  const { sender, memberId, memberName, attachment, seq } = lastMessage;
  const text = messageLine(lastMessage, t);
  if (sender === 'agent') return { prefix: t('inbox.row.agent'), text };
  if (sender !== 'member') return { icon: attachment ?? undefined, text };

  const isSeen = seenByVisitorSeq >= seq;
  return {
    icon: isSeen ? 'double-check' : 'check',
    iconLabel: t(isSeen ? 'inbox.row.seen' : 'inbox.row.sent'),
    prefix:
      memberId === userId
        ? t('inbox.row.you')
        : t('inbox.row.teammate', { name: memberName ?? '' }),
    text,
  };
}
