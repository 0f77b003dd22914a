import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, useRef, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { useStore } from 'zustand';
import { Spinner } from '../../components/Spinner';
import { useTeamClient } from '../../hooks/useTeamClient';
import { useOpenConversationId } from '../../navigation/useOpenConversationId';
import { useTheme } from '../../theme';
import { EmptyInbox } from './EmptyInbox';
import { InboxRow } from './InboxRow';
import { useRowFocus } from './useRowFocus';

// Anchoring would hide a new first row above the top, or follow a row as it moves there.
const NO_ANCHORING = { disabled: true };
const FILL = { flexGrow: 1 };

const keyOf = (conversationId: string): string => conversationId;

interface Props {
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function InboxList(props: Props): ReactElement {
  // The thread that is opening is drawn first.
  const openId = useDeferredValue(useOpenConversationId());
  // Not `memo`, inside which React 19.2 leaves the focus hook's effect events stale.
  return useMemo(() => <Rows {...props} openId={openId} />, [props, openId]);
}

function Rows(props: Props & { openId: string | null }): ReactElement {
  const { isRefreshing, onRefresh, openId } = props;
  const { colors } = useTheme();
  const { inbox, link } = useTeamClient();
  const { ids, hasMore, status } = useStore(inbox.store);
  const isOnline = useStore(link.store, ({ online }) => online);
  const list = useRef<FlashListRef<string>>(null);
  const { tabStop, onRowFocus, ...focusListeners } = useRowFocus(ids, list);

  const renderRow = useCallback(
    ({ item: id }: { item: string }) => (
      <InboxRow
        conversationId={id}
        isOpen={id === openId}
        tabIndex={tabStop === undefined || id === tabStop ? 0 : -1}
        onFocus={onRowFocus}
      />
    ),
    [openId, tabStop, onRowFocus],
  );

  // A hidden list has no height and is always at its end: it would page through everything.
  function loadMore(): void {
    if (list.current?.getWindowSize().height) void inbox.loadMore();
  }

  return (
    <FlashList
      ref={list}
      testID="inbox-list"
      data={ids}
      keyExtractor={keyOf}
      renderItem={renderRow}
      maintainVisibleContentPosition={NO_ANCHORING}
      contentContainerStyle={ids.length === 0 ? FILL : undefined}
      {...focusListeners}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListEmptyComponent={EmptyInbox}
      ListFooterComponent={hasMore && isOnline && status !== 'failed' ? Spinner : null}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.secondaryText}
          colors={[colors.accentText]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}
