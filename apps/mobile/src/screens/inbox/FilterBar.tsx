import { INBOX_FILTERS, type InboxFilter } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { useFilterCounts } from '../../hooks/useFilterCounts';
import { useTeamClient } from '../../hooks/useTeamClient';
import { useStrings } from '../../i18n';
import { makeStyles } from '../../theme';
import { SitePicker } from './SitePicker';

export function FilterBar(): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { inbox } = useTeamClient();
  const view = useStore(inbox.store, (state) => state.view);
  const { unread, needsHuman } = useFilterCounts(view.siteId);
  const counts: Record<InboxFilter, number> = { all: 0, unread, needs_human: needsHuman };

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {INBOX_FILTERS.map((filter) => (
          <FilterTab
            key={filter}
            label={t(`inbox.filter.${filter}`)}
            count={counts[filter]}
            isSelected={filter === view.filter}
            onPress={() => inbox.show({ ...view, filter })}
          />
        ))}
      </ScrollView>
      <SitePicker
        siteId={view.siteId}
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
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { paddingLeft: space.xs },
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
