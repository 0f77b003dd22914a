import { memo, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { fadingLayer } from '../../../components/fading-layer';
import { makeStyles, useTheme } from '../../../theme';

export const RING_WIDTH = 2;
const CYCLE_MS = 6000;

/** Only opacity is animated, which a browser also does away from its main thread. */
const SecondAccent = fadingLayer(
  { '0%, 67%, 100%': { opacity: 0 }, '33%, 66%': { opacity: 1 } },
  CYCLE_MS,
);
const ThirdAccent = fadingLayer(
  { '0%, 33%, 100%': { opacity: 0 }, '66%, 67%': { opacity: 1 } },
  CYCLE_MS,
);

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
  return (
    <>
      <SecondAccent style={[styles.ring, { borderColor: colors.urgent }]} />
      <ThirdAccent style={[styles.ring, { borderColor: colors.presence }]} />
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
