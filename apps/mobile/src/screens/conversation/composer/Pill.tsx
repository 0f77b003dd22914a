import type { ReactElement, ReactNode } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';
import { makeStyles, useTheme, type Theme } from '../../../theme';

export const RING_WIDTH = 2;

/** Keyframes run off the JavaScript thread, so the ring costs typing nothing. */
function accentCycle({ accent, urgent, presence }: Theme['colors']): CSSStyle<ViewStyle> {
  return {
    animationName: {
      '0%': { borderColor: accent },
      '33%': { borderColor: urgent },
      '67%': { borderColor: presence },
      '100%': { borderColor: accent },
    },
    animationDuration: '6s',
    animationIterationCount: 'infinite',
  };
}

interface Props {
  isLit: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

export function Pill({ isLit, onLayout, children }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isStill = useReducedMotion();
  return (
    <Animated.View
      onLayout={onLayout}
      style={[styles.pill, isLit && styles.lit, isLit && !isStill && accentCycle(colors)]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, radius, scheme }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: RING_WIDTH,
    borderRadius: radius.lg,
    borderColor: `${colors.outline}${scheme === 'dark' ? '73' : '40'}`,
    backgroundColor: colors.canvas,
  },
  lit: { borderColor: colors.accent, boxShadow: `0 0 12px ${colors.accent}40` },
}));
