import type { Thread } from '@live-chat/sync';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../../components/EmptyState';
import { Spinner } from '../../../components/Spinner';
import { useTeamClient } from '../../../hooks/useTeamClient';
import { useStrings } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { useConversation } from '../useConversation';
import { useIsOffline } from '../useIsOffline';
import { MessageList } from './MessageList';
import { useHistory } from './useHistory';

/** With more unread than this, the list opens at the oldest of these. */
const MOST_TO_OPEN_WITH = 500;

interface Props {
  conversationId: string;
  thread: Thread;
}

/** The messages, or why there are none to show. */
export const Transcript = memo(function Transcript({ conversationId, thread }: Props) {
  const styles = useStyles();
  const unreadAfter = useUnreadAtOpening(conversationId);
  const history = useHistory(thread, unreadAfter);
  const { isReady, messages, older, loadOlder } = history;
  const hasOnlyQueued = useStore(
    useTeamClient().outbox.store,
    ({ entries }) => !isReady && entries.some((entry) => entry.conversationId === conversationId),
  );

  const isUnreadAbove =
    unreadAfter !== null &&
    (messages[0]?.seq ?? 0) > unreadAfter + 1 &&
    messages.length < MOST_TO_OPEN_WITH;
  const [hasOpened, setOpened] = useState(false);
  const isSeekingUnread =
    !hasOpened && isUnreadAbove && ['cached', 'available', 'loading'].includes(older);
  // A cached thread may end before its unread messages: it opens anew when they arrive.
  const reachesUnread = (messages.at(-1)?.seq ?? 0) > (unreadAfter ?? 0);
  if (!hasOpened && isReady && reachesUnread && !isSeekingUnread) setOpened(true);

  useEffect(() => {
    if (isSeekingUnread && older === 'available') loadOlder();
  }, [isSeekingUnread, older, loadOlder, messages]);

  const canShow = isReady && !isSeekingUnread;
  return (
    <View testID="thread" style={styles.fill}>
      {!canShow && <Waiting thread={thread} />}
      {(canShow || hasOnlyQueued) && (
        <MessageList
          key={String(hasOpened)}
          conversationId={conversationId}
          history={history}
          unreadAfter={unreadAfter}
        />
      )}
    </View>
  );
});

/** How far the team had read when the conversation opened, or null if it had read everything. */
function useUnreadAtOpening(conversationId: string): number | null {
  const [atOpening, setAtOpening] = useState<number | null>();
  const unreadAfter = useConversation(conversationId, ({ unreadForTeam, seenByTeamSeq }) => {
    if (atOpening !== undefined) return atOpening;
    return unreadForTeam > 0 ? seenByTeamSeq : null;
  });
  if (atOpening === undefined && unreadAfter !== undefined) setAtOpening(unreadAfter);
  return atOpening ?? unreadAfter ?? null;
}

function Waiting({ thread }: Pick<Props, 'thread'>): ReactElement {
  const t = useStrings();
  const hasFailed = useStore(thread.store, ({ status }) => status === 'failed');
  if (useIsOffline()) {
    return (
      <EmptyState
        title={t('conversation.notCached.title')}
        body={t('conversation.notCached.body')}
      />
    );
  }
  if (!hasFailed) return <Spinner />;
  return (
    <EmptyState
      title={t('conversation.loadFailed')}
      action={{ label: t('common.retry'), onPress: () => void thread.catchUp() }}
    />
  );
}

const useStyles = makeStyles(() => ({ fill: { flex: 1, overflow: 'hidden' } }));
