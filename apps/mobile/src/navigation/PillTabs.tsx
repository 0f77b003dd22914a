import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/Text';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { useStrings } from '../i18n';
import { makeStyles, useTheme } from '../theme';
import { closeConversation, openSites } from './actions';

export function PillTabs({ current }: { current: string | undefined }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const unread = useUnreadCount();
  const inbox = unread > 0 ? `${t('shell.inbox')} · ${unread}` : t('shell.inbox');
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(bottom, space.lg) }]}>
      <Pill label={inbox} isSelected={current === 'Inbox'} onPress={closeConversation} />
      <Pill label={t('shell.sites')} isSelected={current === 'Sites'} onPress={openSites} />
    </View>
  );
}

interface PillProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Pill({ label, isSelected, onPress }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.pill,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Text variant="label" tone={isSelected ? 'primary' : 'faint'}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  bar: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.canvas,
  },
  pill: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  selected: { backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.selected },
}));
