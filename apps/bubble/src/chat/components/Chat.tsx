import type { BubbleConfig } from '@live-chat/protocol/bubble-theme';
import type { VNode } from 'preact';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { fill, t } from '../strings';
import { Panel } from './Panel';

interface Props {
  config: BubbleConfig;
  isOpen: boolean;
  onClose: () => void;
}

export function Chat({ config, isOpen, onClose }: Props): VNode {
  const unread = useUnreadCount();
  if (isOpen) return <Panel config={config} onClose={onClose} />;
  return (
    <>
      {unread > 0 && (
        <span class="badge" aria-hidden="true">
          {unread > 9 ? '9+' : unread}
        </span>
      )}
      <span key="unread" id="unread" class="unseen" aria-live="polite">
        {unread > 0 && fill(t.unread, unread)}
      </span>
    </>
  );
}
