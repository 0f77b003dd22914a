import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useTeamClient } from '../hooks/useTeamClient';
import { useStrings } from '../i18n';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shows itself once the socket has been down for longer than a blip. */
export function OfflineBanner(): ReactElement | null {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  const isShown = useStore(useTeamClient().link.store, (link) => link.showOffline);
  if (!isShown) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="cloud-off" size={20} color={colors.text} />
      <Text variant="label" weight="regular" style={styles.sentence}>
        {t('common.offline')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  sentence: { flex: 1 },
}));
