import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View, type PressableProps } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Text, type Tone } from './Text';

const TONES = {
  primary: 'onAccent',
  outline: 'primary',
  danger: 'error',
  quiet: 'secondary',
} satisfies Record<string, Tone>;

interface Props extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  variant?: keyof typeof TONES;
  /** For strips and cards: drawn smaller, with the same room for a thumb. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  compact = false,
  busy = false,
  disabled,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.off]}
      {...props}
    >
      <View style={[styles.face, styles[variant], compact && styles.compact]}>
        <Text
          variant={compact ? 'small' : 'body'}
          weight="semibold"
          tone={TONES[variant]}
          style={[styles.label, busy && styles.hidden]}
        >
          {label}
        </Text>
        {busy && (
          <ActivityIndicator
            aria-hidden
            color={variant === 'primary' ? colors.onAccent : colors.text}
            style={styles.spinner}
          />
        )}
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  target: { minHeight: size.touch, justifyContent: 'center', borderRadius: radius.sm },
  face: {
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  compact: { minHeight: 36, paddingHorizontal: space.md },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: colors.errorText },
  quiet: {},
  label: { textAlign: 'center' },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute' },
  pressed: { opacity: 0.7 },
  off: { opacity: 0.45 },
}));
