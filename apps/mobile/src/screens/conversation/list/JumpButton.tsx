import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useStrings } from '../../../i18n';
import { makeStyles, useTheme } from '../../../theme';

interface Props {
  /** Messages below that the reader has not reached. */
  count: number;
  onPress: () => void;
}

export function JumpButton({ count, onPress }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  const news = count > 0 ? t('conversation.newMessages', { count }) : null;
  const label = t('conversation.jumpToLatest');
  return (
    <Pressable
      role="button"
      aria-label={news === null ? label : `${label}, ${news}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        news !== null && styles.withNews,
        pressed && styles.pressed,
      ]}
    >
      <Icon name="arrow-down" size={18} color={news === null ? colors.text : colors.onAccent} />
      {news !== null && (
        <Text variant="label" weight="semibold" tone="onAccent">
          {news}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  button: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    minWidth: size.touch,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: size.touch / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.canvas,
  },
  withNews: {
    paddingHorizontal: space.lg,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  pressed: { opacity: 0.8 },
}));
