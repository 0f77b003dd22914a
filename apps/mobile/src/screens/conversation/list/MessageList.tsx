import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useTeamClient } from '../../../hooks/useTeamClient';
import { useStrings } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { buildRows } from './build-rows';
import { Cell } from './Cell';
import { HistoryEdge } from './HistoryEdge';
import { JumpButton } from './JumpButton';
import { lowestOnScreen } from './lowest-on-screen';
import { firstUnreadIndex, type Row } from './rows';
import { RowView } from './RowView';
import { ThreadTail } from './ThreadTail';
import { useFollowLatest } from './useFollowLatest';
import type { History } from './useHistory';
import { useReadingOrder } from './useReadingOrder';
import { useReadingPlace } from './useReadingPlace';
import { useRowSource, useSteadyRows } from './useRows';

const LOAD_OLDER_WITHIN_SCREENS = 2;
/** Half the web's default: every row drawn is measured again for each new message. */
const DRAW_DISTANCE = 250;
/** Rows kept for reuse are measured again too. */
const SPARE_ROWS = 6;
/** A screenful in one pass, where the default takes five. */
const FIRST_BATCH = { initialDrawBatchSize: 12 };
/** So few rows are all drawn in one pass. FlashList guesses 200 points for each. */
const SHORT_LIST = { rows: 50, drawDistance: 50 * 200 };
/** On the web, "on-drag" would blur the composer each time the list follows a message. */
const KEYBOARD_DISMISS = Platform.select({ ios: 'interactive', default: 'none' } as const);

const keyOf = (row: Row): string => row.key;
const typeOf = (row: Row): string => (row.kind === 'message' ? row.author : row.kind);

interface Props {
  conversationId: string;
  history: History;
  unreadAfter: number | null;
}

export const MessageList = memo(function MessageList({
  conversationId,
  history,
  unreadAfter,
}: Props) {
  const t = useStrings();
  const styles = useStyles();
  const { outbox } = useTeamClient();
  const { messages, older, loadOlder, noteScroll } = history;
  const [showsOriginals, setShowsOriginals] = useState(false);
  const hasOlder = older !== 'none';
  const source = useRowSource(conversationId, { messages, hasOlder, unreadAfter, showsOriginals });
  const rows = useSteadyRows(useMemo(() => buildRows(source), [source]));
  const openingIndex = firstUnreadIndex(rows, unreadAfter);

  const list = useRef<FlashListRef<Row>>(null);
  const { isFollowing, follow, keepUp, trackScroll, trackLayout } = useFollowLatest(
    list,
    openingIndex === undefined,
  );
  const { leftAtSeq, moveTo } = useReadingPlace(
    conversationId,
    messages.at(-1)?.seq ?? 0,
    isFollowing,
  );

  const restoreReadingOrder = useReadingOrder(list);

  // FlashList first draws only from the opening row down, and the rows above it at its next render.
  // A short thread never scrolls, so this state has to bring that render about.
  const [laidOutAt, setLaidOutAt] = useState<'end' | 'elsewhere'>();
  const onLayoutCommitted = (): void => {
    restoreReadingOrder();
    trackLayout();
    setLaidOutAt(isFollowing.current ? 'end' : 'elsewhere');
  };

  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const screensAbove = contentOffset.y / layoutMeasurement.height;
    const screensFromEnd = contentSize.height / layoutMeasurement.height - screensAbove - 1;
    noteScroll();
    trackScroll(nativeEvent);
    if (list.current) moveTo({ lowestSeq: lowestOnScreen(list.current), screensFromEnd });
    if (older === 'available' && screensAbove < LOAD_OLDER_WITHIN_SCREENS) loadOlder();
  };

  useEffect(
    () =>
      outbox.store.subscribe(({ entries }, before) => {
        const isNew = entries.length > before.entries.length;
        if (isNew && entries.at(-1)?.conversationId === conversationId) isFollowing.current = true;
      }),
    [outbox, conversationId, isFollowing],
  );

  const toggleOriginals = useCallback(() => setShowsOriginals((shown) => !shown), []);
  const renderRow = useCallback<ListRenderItem<Row>>(
    ({ item }) => <RowView row={item} onToggleOriginals={toggleOriginals} />,
    [toggleOriginals],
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
        // A change of array has the rows drawn in the render that follows layout, not the one after.
        data={laidOutAt ? rows : [...rows]}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        CellRendererComponent={Cell}
        ListHeaderComponent={edge}
        ListFooterComponent={
          <ThreadTail
            conversationId={conversationId}
            source={source}
            onToggleOriginals={toggleOriginals}
            onQueueDrawn={keepUp}
          />
        }
        contentContainerStyle={styles.column}
        // FlashList returns to this index for a while, which would undo following an early burst.
        initialScrollIndex={laidOutAt === 'end' ? undefined : (openingIndex ?? rows.length - 1)}
        drawDistance={rows.length > SHORT_LIST.rows ? DRAW_DISTANCE : SHORT_LIST.drawDistance}
        maxItemsInRecyclePool={SPARE_ROWS}
        overrideProps={FIRST_BATCH}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS}
        onScroll={onScroll}
        onContentSizeChange={keepUp}
        onCommitLayoutEffect={onLayoutCommitted}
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
});

const useStyles = makeStyles(({ size, space }) => ({
  column: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
}));
