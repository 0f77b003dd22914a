import { memo, useDeferredValue, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { useByTheClock } from '../../hooks/useNow';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { useTeamClient } from '../../hooks/useTeamClient';
import { useLocale, useStrings } from '../../i18n';
import { openConversation } from '../../navigation/actions';
import { makeStyles } from '../../theme';
import { ageLabel } from './age-label';
import { PreviewLine } from './PreviewLine';
import { rowElementId } from './row-focus';
import { rowPreview, type RowActivity } from './row-preview';
import { useRowActivity } from './useRowActivity';
import { VisitorAvatar } from './VisitorAvatar';
import { visitorInitials, visitorLabel } from './visitor-label';

interface Props {
  conversationId: string;
  isOpen: boolean;
  tabIndex?: 0 | -1;
  onFocus?: (conversationId: string) => void;
}

export const InboxRow = memo(function InboxRow(props: Props): ReactElement | null {
  const activity = useRowActivity(props.conversationId, props.isOpen);
  const deferred = useDeferredValue(activity);
  // The open conversation's row repeats its thread, which is drawn first.
  const mayLag = props.isOpen && deferred?.conversation.id === props.conversationId;
  const shown = mayLag ? deferred : activity;
  return shown ? <RowFace {...props} activity={shown} /> : null;
});

const RowFace = memo(function RowFace(props: Props & { activity: RowActivity }): ReactElement {
  const { conversationId, activity, isOpen, tabIndex, onFocus } = props;
  const t = useStrings();
  const styles = useStyles();
  const user = useSignedInUser();
  const client = useTeamClient();
  const siteName = useStore(
    client.sites.store,
    ({ items }) => items.find(({ id }) => id === activity.conversation.siteId)?.name,
  );
  const isOffline = useStore(client.link.store, (link) => link.showOffline);

  const { visitor, state, unreadForTeam, lastMessageAt } = activity.conversation;
  const name = visitorLabel(visitor, t);
  const preview = rowPreview(activity, user.id, t);
  const isUnread = unreadForTeam > 0;
  // Offline, we cannot know who is still there.
  const isOnline = visitor.online && !isOffline;

  return (
    <Pressable
      role="button"
      id={rowElementId(conversationId)}
      testID="inbox-row"
      aria-current={isOpen}
      tabIndex={tabIndex}
      onFocus={() => onFocus?.(conversationId)}
      onPress={() => openConversation(conversationId)}
      style={({ pressed }) => [styles.row, (isOpen || pressed) && styles.selected]}
    >
      {isOpen && <View style={styles.openMark} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text weight={isUnread ? 'semibold' : 'regular'} numberOfLines={1} style={styles.grow}>
            {name}
          </Text>
          <Text variant="caption" tone={isOpen ? 'secondary' : 'faint'}>
            <Age timestamp={lastMessageAt} />
          </Text>
        </View>
        <View style={styles.line}>
          <PreviewLine preview={preview} isUnread={isUnread} />
          {isUnread && (
            <View
              role="img"
              aria-label={t('inbox.row.unread', { count: unreadForTeam })}
              style={styles.unreadDot}
            />
          )}
        </View>
        <View style={styles.line}>
          <Text
            variant="caption"
            tone={isOpen ? 'secondary' : 'faint'}
            numberOfLines={1}
            style={styles.grow}
          >
            {siteName}
          </Text>
          {state === 'needs_human' && (
            <View style={styles.badge}>
              <Text variant="caption" weight="medium" tone="onAccent">
                {t('inbox.row.needsHuman')}
              </Text>
            </View>
          )}
          {state === 'closed' && (
            <Text variant="caption" tone="secondary">
              {t('inbox.row.closed')}
            </Text>
          )}
        </View>
      </View>
      <VisitorAvatar initials={visitorInitials(visitor)} isOnline={isOnline} />
    </Pressable>
  );
});

function Age({ timestamp }: { timestamp: string }): string {
  const t = useStrings();
  const locale = useLocale();
  return useByTheClock((now) => ageLabel(timestamp, now, locale, t));
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: {
    // The avatar comes last, so that a screen reader starts with the name.
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    // Drawn outside the row, the focus ring would be cut off by the list's edge.
    outlineOffset: -2,
  },
  selected: { backgroundColor: colors.selected },
  openMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
  lines: { flex: 1 },
  line: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 6 },
  grow: { flex: 1, textAlign: 'left' },
  unreadDot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.accent },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.xs,
    backgroundColor: colors.urgent,
  },
}));
