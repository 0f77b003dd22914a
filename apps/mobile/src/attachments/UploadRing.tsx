import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useStrings } from '../i18n';
import { makeStyles, useTheme } from '../theme';

const DIAMETER = 32;
const RING = { cx: DIAMETER / 2, cy: DIAMETER / 2, r: 10, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface Props {
  name: string;
  /** From 0 to 1. */
  progress: number;
}

export function UploadRing({ name, progress }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('attachments.uploading', { name })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.disc}
    >
      <Svg width={DIAMETER} height={DIAMETER}>
        <Circle {...RING} stroke={colors.selected} />
        <Circle
          {...RING}
          stroke={colors.accentText}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
        />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    borderRadius: DIAMETER / 2,
    backgroundColor: colors.panel,
    // A circle's stroke starts at three o'clock.
    transform: [{ rotate: '-90deg' }],
  },
}));
