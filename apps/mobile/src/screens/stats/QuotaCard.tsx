import type { Stats } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLocale, useStrings } from '../../i18n';
import { makeStyles } from '../../theme';

export function QuotaCard({ used, limit }: NonNullable<Stats['quota']>): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const locale = useLocale();
  const figures = { used: used.toLocaleString(locale), limit: limit.toLocaleString(locale) };
  return (
    <Section
      title={t('stats.quota')}
      detail={t(limit > 0 ? 'stats.quotaDetail' : 'errors.agent_not_in_plan')}
    >
      {limit > 0 && (
        <>
          <Text weight="semibold">{t('plan.usedOf', figures)}</Text>
          <View aria-hidden style={styles.track}>
            <View style={[styles.fill, { width: `${Math.min(used / limit, 1) * 100}%` }]} />
          </View>
          {used >= limit && (
            <Text variant="small" tone="error">
              {t('errors.agent_quota_spent')}
            </Text>
          )}
        </>
      )}
    </Section>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  track: { overflow: 'hidden', borderRadius: radius.xs, backgroundColor: colors.selected },
  fill: { height: space.sm, backgroundColor: colors.accent },
}));
