import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { makeStyles, useTheme } from '../theme';
import { useFileSize } from './useFileSize';

interface Props {
  file: { name: string; size: number | null };
  /** Drawn in place of the file icon. */
  emblem?: ReactNode;
  hasFailed?: boolean;
  /** Shown in place of the size. */
  problem?: string;
  /** Drawn at the chip's end. */
  children?: ReactNode;
}

export function FileChip({ file, emblem, hasFailed, problem, children }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const wordSize = useFileSize();
  return (
    <View style={[styles.chip, hasFailed && styles.failed]}>
      <View>{emblem ?? <Icon name="file" color={colors.text} />}</View>
      <View style={styles.words}>
        <Text variant="small" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="caption" tone={problem ? 'error' : 'secondary'}>
          {problem ?? (file.size === null ? '…' : wordSize(file.size))}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  chip: {
    minHeight: size.header,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  failed: { borderColor: colors.errorText },
  words: { flexShrink: 1, marginRight: space.xs },
}));
