import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Fetched } from '../../components/Fetched';
import { Page } from '../../components/Page';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useSites } from '../../hooks/useSites';
import { useStats } from '../../hooks/useStats';
import { useStrings } from '../../i18n';
import { closeAccountPage } from '../../navigation/actions';
import { makeStyles } from '../../theme';
import { SitePicker } from '../inbox/SitePicker';
import { ActivityCard } from './ActivityCard';
import { QuotaCard } from './QuotaCard';
import { TrafficCard } from './TrafficCard';

const PERIODS = [7, 30];

export function StatsScreen(): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { items: sites } = useSites();
  const [days, setDays] = useState(7);
  const [pickedId, setPickedId] = useState<string>();
  const hasSeveral = sites.length > 1;
  const site = hasSeveral ? sites.find(({ id }) => id === pickedId) : sites[0];
  const stats = useStats(days, site?.id);

  return (
    <Page title={t('stats.title')} onBack={closeAccountPage}>
      <View style={styles.filters}>
        <View style={styles.period}>
          <Segments
            label={t('stats.period')}
            values={PERIODS}
            nameOf={(length) => t('stats.days', { length })}
            chosen={days}
            onChoose={setDays}
          />
        </View>
        {hasSeveral && <SitePicker siteId={site?.id} onPick={setPickedId} maxWidth="45%" />}
      </View>
      <Fetched query={stats}>
        {(figures) => (
          <>
            <ActivityCard stats={figures} />
            {figures.quota && <QuotaCard {...figures.quota} />}
            {site && <TrafficCard site={site} days={days} />}
            {!site && hasSeveral && (
              <Text variant="small" tone="secondary">
                {t('stats.pickSite')}
              </Text>
            )}
          </>
        )}
      </Fetched>
    </Page>
  );
}

const useStyles = makeStyles(({ space }) => ({
  filters: { flexDirection: 'row', gap: space.sm },
  period: { flex: 1 },
}));
