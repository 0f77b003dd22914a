import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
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

/** A day is one unit wide. */
function barOutline(index: number, value: number, peak: number): string {
  if (value === 0) return '';
  const height = Math.max(LOWEST_BAR, (value / peak) * HEIGHT);
  return `M${index + (1 - BAR_SHARE) / 2} ${HEIGHT}v${-height}h${BAR_SHARE}v${height}z`;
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
  const spoken = days.map(({ name, value }) => `${name}: ${value}`).join(', ');

  return (
    <View accessible role="img" aria-label={`${label}. ${spoken}`} style={styles.chart}>
      <Text variant="caption" tone="faint">
        {t('stats.peak', { most: peak.toLocaleString(locale) })}
      </Text>
      <View style={styles.plot}>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${days.length} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path
            d={days.map(({ value }, index) => barOutline(index, value, peak)).join('')}
            fill={colors.accent}
          />
        </Svg>
      </View>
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

const useStyles = makeStyles(({ colors, space }) => ({
  chart: { gap: space.xs },
  plot: { borderBottomWidth: 1, borderBottomColor: colors.outline },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
