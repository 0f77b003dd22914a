import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTeamClient } from '../../../hooks/useTeamClient';
import { useStrings } from '../../../i18n';
import { HistoryEdge } from './HistoryEdge';
import { JumpButton } from './JumpButton';
import { restoreReadingOrder } from './reading-order';
import type { Row } from './rows';
import { RowView } from './RowView';
import { useFollowLatest } from './useFollowLatest';
import type { History } from './useHistory';
import { useRows } from './useRows';
import { useSeenReports } from './useSeenReports';
import { measureViewport } from './viewport';

const LOAD_OLDER_WITHIN_SCREENS = 2;
const OFFER_JUMP_AFTER_SCREENS = 0.5;
const FROM_BOTTOM = { startRenderingFromBottom: true };
/** On the web, "on-drag" would blur the composer each time the list follows a message. */
const KEYBOARD_DISMISS = Platform.select({ ios: 'interactive', default: 'none' } as const);

const keyOf = (row: Row): string => row.key;
const typeOf = (row: Row): string => (row.kind === 'message' ? row.author : row.kind);

interface Props {
  conversationId: string;
  history: History;
  unreadAfter: number | null;
}

export function MessageList({ conversationId, history, unreadAfter }: Props): ReactElement {
  const t = useStrings();
  const { outbox } = useTeamClient();
  const { messages, older, loadOlder, noteScroll } = history;
  const [showsOriginals, setShowsOriginals] = useState(false);
  const hasOlder = older !== 'none';
  const rows = useRows(conversationId, { messages, hasOlder, unreadAfter, showsOriginals });
  const unreadIndex = rows.findIndex(({ kind }) => kind === 'unread');

  const list = useRef<FlashListRef<Row>>(null);
  const { isFollowing, follow, trackScroll, trackLayout } = useFollowLatest(list, unreadIndex < 0);
  const reportSeen = useSeenReports(conversationId);
  const reachedSeq = useRef(0);
  /** How far the reader has been, while they are away from the end. */
  const [leftAtSeq, setLeftAtSeq] = useState<number | null>(null);

  const survey = (): void => {
    if (!list.current) return;
    const { screensAbove, screensBelow, lowestSeq } = measureViewport(list.current);
    reportSeen(lowestSeq);
    reachedSeq.current = Math.max(reachedSeq.current, lowestSeq);
    const hasMissed = reachedSeq.current < (messages.at(-1)?.seq ?? 0);
    const isAway = !isFollowing.current && (hasMissed || screensBelow > OFFER_JUMP_AFTER_SCREENS);
    setLeftAtSeq(isAway ? reachedSeq.current : null);
    if (older === 'available' && screensAbove < LOAD_OLDER_WITHIN_SCREENS) loadOlder();
  };

  useEffect(
    () =>
      outbox.store.subscribe(({ entries }, before) => {
        const isNew = entries.length > before.entries.length;
        if (isNew && entries.at(-1)?.conversationId === conversationId) follow();
      }),
    [outbox, conversationId, follow],
  );

  const toggleOriginals = useCallback(() => setShowsOriginals((shown) => !shown), []);
  const renderRow = useCallback<ListRenderItem<Row>>(
    ({ item }) => (
      <RowView row={item} conversationId={conversationId} onToggleOriginals={toggleOriginals} />
    ),
    [conversationId, toggleOriginals],
  );
  const edge = useMemo(() => <HistoryEdge older={older} onRetry={loadOlder} />, [older, loadOlder]);

  return (
    <>
      <FlashList
        ref={list}
        role="log"
        aria-label={t('conversation.messages')}
        aria-live={leftAtSeq === null ? 'polite' : 'off'}
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        ListHeaderComponent={edge}
        initialScrollIndex={unreadIndex < 0 ? undefined : unreadIndex}
        maintainVisibleContentPosition={FROM_BOTTOM}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS}
        onScroll={({ nativeEvent }) => {
          noteScroll();
          trackScroll(nativeEvent);
          survey();
        }}
        onCommitLayoutEffect={() => {
          if (list.current) restoreReadingOrder(list.current);
          trackLayout();
          survey();
        }}
      />
      {leftAtSeq !== null && (
        <JumpButton
          count={
            messages.filter(({ seq, sender }) => seq > leftAtSeq && sender !== 'system').length
          }
          onPress={follow}
        />
      )}
    </>
  );
}
