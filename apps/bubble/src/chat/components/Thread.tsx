import type { BubbleConfig } from '@live-chat/protocol/bubble-theme';
import { OWN_CONVERSATION } from '@live-chat/sync';
import type { VNode } from 'preact';
import { useEffect, useLayoutEffect } from 'preact/hooks';
import { useConnection } from '../hooks/useConnection';
import { useMarkSeen } from '../hooks/useMarkSeen';
import { useReadableMessages } from '../hooks/useReadableMessages';
import { useScrollAnchor } from '../hooks/useScrollAnchor';
import { useStore } from '../hooks/useStore';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { fill, t } from '../strings';
import { Icon } from './Icon';
import { QueuedRow } from './QueuedRow';
import { StoredRows } from './StoredRows';
import { Welcome } from './Welcome';

interface Props {
  config: BubbleConfig;
  onIntroduce: () => void;
  onQuickReply: (text: string) => void;
}

export function Thread({ config, onIntroduce, onQuickReply }: Props): VNode {
  const { client, session } = useConnection();
  const { thread, outbox, typing, link } = client;
  const { messages, hasOlder } = useStore(thread.store);
  const readable = useReadableMessages();
  const { entries, uploadProgress } = useStore(outbox.store);
  const { online } = useStore(link.store);
  const isTyping = OWN_CONVERSATION in useStore(typing.store) || readable !== messages;
  const unread = useUnreadCount();
  const { scroller, isAtEnd, isNearStart, lastSeqInView, jumpToEnd } = useScrollAnchor();
  const newestQueued = entries.at(-1)?.clientId;

  useMarkSeen(lastSeqInView);

  // If this fails, the button above the first row is still there to try again.
  useEffect(() => {
    if (isNearStart && online) void Promise.allSettled([thread.loadOlder()]);
  }, [thread, isNearStart, online, messages]);

  useLayoutEffect(() => {
    if (newestQueued) jumpToEnd();
  }, [newestQueued, jumpToEnd]);

  return (
    <div class="thread">
      <div
        ref={scroller}
        class="scroller"
        tabIndex={0}
        role="log"
        aria-label={t.conversation}
        // History arrives while the visitor is scrolled up, and must not be read out as news.
        aria-live={isAtEnd ? 'polite' : 'off'}
      >
        <div class="rows">
          {hasOlder ? (
            <button
              class="button centered"
              onClick={() => void Promise.allSettled([thread.loadOlder()])}
            >
              {t.earlier}
            </button>
          ) : (
            <Welcome text={config.welcomeMessage} onIntroduce={onIntroduce} />
          )}
          {session.isLinkExpired && <p class="day muted">{t.linkExpired}</p>}
          <StoredRows
            messages={readable}
            teamName={config.siteName}
            onQuickReply={newestQueued ? undefined : onQuickReply}
          />
          {entries.map((entry) => (
            <QueuedRow
              key={entry.clientId}
              entry={entry}
              progress={uploadProgress[entry.clientId]}
            />
          ))}
          {isTyping && (
            <div class="row">
              <p class="text typing">{t.typing}</p>
            </div>
          )}
        </div>
      </div>
      <div aria-live="polite">
        {!isAtEnd && (
          <button class="button jump" onClick={jumpToEnd}>
            <Icon name="down" />
            {unread > 0 ? fill(t.unread, unread) : t.latest}
          </button>
        )}
      </div>
    </div>
  );
}
