import { memo, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';
import { makeStyles, useTheme } from '../../../theme';

export const RING_WIDTH = 2;

/** Only opacity is animated, which a browser also does away from its main thread. */
function fade(keyframes: Record<string, { opacity: number }>): CSSStyle<ViewStyle> {
  return {
    animationName: keyframes,
    animationDuration: '6s',
    animationIterationCount: 'infinite',
  };
}

const SECOND_ACCENT = fade({ '0%, 67%, 100%': { opacity: 0 }, '33%, 66%': { opacity: 1 } });
const THIRD_ACCENT = fade({ '0%, 33%, 100%': { opacity: 0 }, '66%, 67%': { opacity: 1 } });

interface Props {
  isLit: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

export function Pill({ isLit, onLayout, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={[styles.pill, isLit && styles.lit]}>
      {isLit && <Shimmer />}
      {children}
    </View>
  );
}

const Shimmer = memo(function Shimmer() {
  const styles = useStyles();
  const { colors } = useTheme();
  if (useReducedMotion()) return null;
  return (
    <>
      <Animated.View style={[styles.ring, { borderColor: colors.urgent }, SECOND_ACCENT]} />
      <Animated.View style={[styles.ring, { borderColor: colors.presence }, THIRD_ACCENT]} />
    </>
  );
});

const useStyles = makeStyles(({ colors, radius, scheme }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: RING_WIDTH,
    borderRadius: radius.lg,
    borderColor: `${colors.outline}${scheme === 'dark' ? '73' : '40'}`,
    backgroundColor: colors.canvas,
  },
  ring: {
    position: 'absolute',
    inset: -RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radius.lg,
    opacity: 0,
    pointerEvents: 'none',
  },
  lit: { borderColor: colors.accent, boxShadow: `0 0 12px ${colors.accent}40` },
}));
