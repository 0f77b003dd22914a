import type { Message } from '@live-chat/protocol';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { formatTime } from '../format';
import { t } from '../strings';
import { AttachmentView } from './AttachmentView';
import { CardView } from './CardView';
import { Icon } from './Icon';
import { MessageText } from './MessageText';

interface Props {
  message: Message;
  /** Named above the first message of a run. */
  author: string | undefined;
  /** The time stands under the last message of a run. */
  endsRun: boolean;
  /** Set on the visitor's own messages. */
  delivery: 'sent' | 'seen' | undefined;
  /** Null if translation failed, and undefined if there is none. */
  translation: string | null | undefined;
  onQuickReply: ((text: string) => void) | undefined;
}

export function MessageRow(props: Props): VNode {
  const { message, author, endsRun, delivery, translation, onQuickReply } = props;
  const [showsOriginal, setShowsOriginal] = useState(false);
  const text = translation && !showsOriginal ? translation : message.text;

  return (
    <div class={delivery ? 'row own' : 'row'} data-seq={message.seq}>
      {author && (
        <p class={delivery ? 'unseen' : 'author'} dir="auto">
          {author}
        </p>
      )}
      {text && <MessageText text={text} />}
      {message.attachments.map((attachment) => (
        <AttachmentView key={attachment.key} attachment={attachment} />
      ))}
      {message.cards?.map((card) => (
        <CardView card={card} onQuickReply={onQuickReply} />
      ))}
      {(endsRun || translation !== undefined) && (
        <p class="meta muted">
          <time dateTime={message.createdAt}>{formatTime(message.createdAt)}</time>
          {(delivery ?? translation) !== undefined && '·'}
          {delivery && <span>{t[delivery]}</span>}
          {delivery && <Icon name={delivery} />}
          {translation === null && <span>{t.notTranslated}</span>}
          {translation && (
            <button class="text-button" onClick={() => setShowsOriginal(!showsOriginal)}>
              {showsOriginal ? t.showTranslation : t.showOriginal}
            </button>
          )}
        </p>
      )}
    </div>
  );
}
