import type { Site, Traffic } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CopyBox } from '../../components/CopyBox';
import { Fetched } from '../../components/Fetched';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTraffic } from '../../hooks/useStats';
import { useLocale, useStrings } from '../../i18n';
import { makeStyles } from '../../theme';
import { MeasureChart } from './MeasureChart';

const MEASURES = ['pageViews', 'events'] as const;

export function TrafficCard({ site, days }: { site: Site; days: number }): ReactElement {
  const t = useStrings();
  const traffic = useTraffic(days, site.id);
  const isEmpty = traffic.data?.days.every(({ pageViews, events }) => pageViews + events === 0);
  return (
    <Section title={t('stats.traffic')} detail={t(isEmpty ? 'stats.noTraffic' : 'stats.inUtc')}>
      <Fetched query={traffic}>
        {(figures) =>
          isEmpty ? (
            <CopyBox text={site.trackingSnippet} label={t('sites.copySnippet')} />
          ) : (
            <>
              <MeasureChart measures={MEASURES} days={figures.days} />
              <Ranking title={t('stats.topPages')} entries={figures.pages} />
              <Ranking title={t('stats.measures.events')} entries={figures.events} />
            </>
          )
        }
      </Fetched>
    </Section>
  );
}

interface RankingProps {
  title: string;
  entries: Traffic['pages'];
}

function Ranking({ title, entries }: RankingProps): ReactElement | null {
  const t = useStrings();
  const styles = useStyles();
  const locale = useLocale();
  if (entries.length === 0) return null;
  return (
    <View style={styles.ranking}>
      <Text role="heading" aria-level={3} variant="label" tone="secondary">
        {title}
      </Text>
      {entries.map(({ name, count }) => (
        <View key={name ?? ''} style={styles.entry}>
          <Text variant="small" tone={name ? 'primary' : 'faint'} style={styles.name}>
            {name ?? t('stats.others')}
          </Text>
          <Text variant="small" weight="semibold">
            {count.toLocaleString(locale)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  ranking: { gap: space.sm, marginTop: space.sm },
  entry: { flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
}));
