import type { ComponentProps, ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';

interface Props extends Omit<PressableProps, 'children' | 'style'> {
  icon: ComponentProps<typeof Icon>['name'];
  /** What a screen reader says. */
  label: string;
  color?: string;
  size?: number;
}

export function IconButton({ icon, label, color, size = 24, ...props }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        props.disabled && styles.off,
      ]}
      {...props}
    >
      <Icon name={icon} size={size} color={color ?? colors.text} />
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  target: {
    width: size.touch,
    height: size.touch,
    borderRadius: size.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colors.selected },
  off: { opacity: 0.45 },
}));
