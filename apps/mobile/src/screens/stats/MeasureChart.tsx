import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../../components/Text';
import { useLocale, useStrings } from '../../i18n';
import { makeStyles } from '../../theme';
import { BarChart } from './BarChart';

type Measure = 'conversations' | 'messages' | 'agentReplies' | 'handovers' | 'pageViews' | 'events';

interface Props<Shown extends Measure> {
  measures: readonly [Shown, ...Shown[]];
  days: ({ date: string } & Record<Shown, number>)[];
}

/** The period's total of each measure. The one that is chosen is drawn by day. */
export function MeasureChart<Shown extends Measure>({
  measures,
  days,
}: Props<Shown>): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const locale = useLocale();
  const [chosen, setChosen] = useState(measures[0]);
  const nameOf = (measure: Measure): string => t(`stats.measures.${measure}`);
  const totalOf = (measure: Shown): string =>
    days.reduce((sum, day) => sum + day[measure], 0).toLocaleString(locale);
  return (
    <>
      <View role="radiogroup" aria-label={t('stats.chart')} style={styles.tiles}>
        {measures.map((measure) => (
          <Pressable
            key={measure}
            role="radio"
            aria-checked={measure === chosen}
            aria-label={`${nameOf(measure)} ${totalOf(measure)}`}
            onPress={() => setChosen(measure)}
            style={({ pressed }) => [styles.tile, (pressed || measure === chosen) && styles.chosen]}
          >
            <Text variant="title">{totalOf(measure)}</Text>
            <Text variant="label" tone="secondary">
              {nameOf(measure)}
            </Text>
          </Pressable>
        ))}
      </View>
      <BarChart
        label={nameOf(chosen)}
        bars={days.map((day) => ({ date: day.date, value: day[chosen] }))}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
  },
  chosen: { borderColor: colors.accentText, backgroundColor: colors.canvas },
}));
