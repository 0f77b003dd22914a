import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useLocale, useStrings } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';

const HEIGHT = 96;
/** So that a quiet day can be told from an empty one. */
const LOWEST_BAR = 3;
const BAR_SHARE = 0.7;

interface Props {
  label: string;
  /** Oldest first. */
  bars: { date: string; value: number }[];
}

export function BarChart({ label, bars }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const locale = useLocale();
  const { colors } = useTheme();
  // A bare date is parsed as UTC, and so must be written as UTC.
  const dates = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  const days = bars.map(({ date, value }) => ({ name: dates.format(new Date(date)), value }));
  const peak = Math.max(...days.map(({ value }) => value));
  const slot = 100 / days.length;
  const spoken = days.map(({ name, value }) => `${name}: ${value}`).join(', ');

  return (
    <View accessible role="img" aria-label={`${label}. ${spoken}`} style={styles.chart}>
      <Text variant="caption" tone="faint">
        {t('stats.peak', { most: peak.toLocaleString(locale) })}
      </Text>
      <Svg width="100%" height={HEIGHT}>
        {days.map(({ name, value }, index) => {
          const height = value === 0 ? 0 : Math.max(LOWEST_BAR, (value / peak) * HEIGHT);
          return (
            <Rect
              key={name}
              x={`${(index + (1 - BAR_SHARE) / 2) * slot}%`}
              y={HEIGHT - height}
              width={`${BAR_SHARE * slot}%`}
              height={height}
              rx={2}
              fill={colors.accent}
            />
          );
        })}
        <Line x1={0} x2="100%" y1={HEIGHT} y2={HEIGHT} stroke={colors.outline} />
      </Svg>
      <View style={styles.axis}>
        {[days[0], days.at(-1)].map((day) => (
          <Text key={day?.name} variant="caption" tone="faint">
            {day?.name}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  chart: { gap: space.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
