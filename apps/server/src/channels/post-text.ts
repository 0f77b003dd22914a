import type { ChannelEvent, Locale } from '@live-chat/protocol';
import { shorten } from './shorten';
import { CHANNEL_STRINGS } from './strings';

const QUOTE_LENGTH = 300;
const ZERO_WIDTH_SPACE = '\u200B';

export interface Post {
  event: ChannelEvent;
  conversationId: string;
  siteName: string;
  visitorName: string | null;
  text: string;
}

/**
 * One line that can mention and link nobody. Slack needs only the entities. Discord and Mattermost
 * also act on a bare @name, #room, ~room, [label](address) or shop.com, so those are split unseen.
 */
function inert(text: string): string {
  return shorten(text.replace(/\s+/g, ' ').trim(), QUOTE_LENGTH)
    .replace(/[@#~\].:](?=\S)/g, `$&${ZERO_WIDTH_SPACE}`)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

export function postText(post: Post, locale: Locale, publicUrl: string): string {
  const strings = CHANNEL_STRINGS[locale];
  const heading = `${strings[post.event]} · ${inert(post.siteName)}`;
  const visitor = post.visitorName
    ? `${strings.visitor} ${inert(post.visitorName)}`
    : strings.visitor;
  const quote = inert(post.text) || strings.attachment;
  return [heading, `${visitor}: ${quote}`, `${publicUrl}/app/inbox/${post.conversationId}`].join(
    '\n',
  );
}
