import { INBOX_FILTERS, type InboxFilter } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { useFilterCounts } from '../../hooks/useFilterCounts';
import { useTeamClient } from '../../hooks/useTeamClient';
import { useStrings } from '../../i18n';
import { makeStyles } from '../../theme';
import { SitePicker } from './SitePicker';

/** Below this width, at the usual text size, the tabs need the site picker's room. */
const ROOM_FOR_WORDS = 380;

export function FilterBar(): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { inbox } = useTeamClient();
  const view = useStore(inbox.store, (state) => state.view);
  const { unread, needsHuman } = useFilterCounts(view.siteId);
  const counts: Record<InboxFilter, number> = { all: 0, unread, needs_human: needsHuman };

  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {INBOX_FILTERS.map((filter) => (
          <FilterTab
            key={filter}
            label={t(`inbox.filter.${filter}`)}
            count={counts[filter]}
            isSelected={filter === view.filter}
            onPress={() => inbox.show({ ...view, filter })}
          />
        ))}
      </View>
      <SitePicker
        siteId={view.siteId}
        isCramped={width / fontScale < ROOM_FOR_WORDS}
        onPick={(siteId) => inbox.show({ filter: view.filter, ...(siteId && { siteId }) })}
      />
    </View>
  );
}

interface TabProps {
  label: string;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

function FilterTab({ label, count, isSelected, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="tab"
      aria-label={count > 0 ? `${label} ${count}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={[styles.face, isSelected && styles.underlined]}>
        <Text variant="small" weight="medium" tone={isSelected ? 'primary' : 'faint'}>
          {label}
        </Text>
        {count > 0 && (
          <Text variant="small" weight="semibold" tone="accent">
            {count}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  // Wrapped and not scrolled, so that the count of waiting visitors is never out of sight.
  tabs: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', paddingLeft: space.xs },
  tab: { minWidth: size.touch, paddingHorizontal: space.sm, outlineOffset: -2 },
  face: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingTop: 2,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  underlined: { borderBottomColor: colors.text },
  pressed: { opacity: 0.6 },
}));
