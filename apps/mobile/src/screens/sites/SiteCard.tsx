import type { Site } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useStrings } from '../../i18n';
import { openInstall } from '../../navigation/actions';
import { useOpenRouteParam } from '../../navigation/useOpenRouteParam';
import { makeStyles, useTheme } from '../../theme';
import { InstallStatus } from './InstallStatus';

export function SiteCard({ site }: { site: Site }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  const isOpen = useOpenRouteParam('siteId') === site.id;
  return (
    <Pressable role="button" onPress={() => openInstall(site.id)}>
      {({ pressed }) => (
        <Card style={[styles.card, (pressed || isOpen) && styles.selected]}>
          <View style={styles.words}>
            <Text weight="semibold" numberOfLines={1}>
              {site.name}
            </Text>
            <Text variant="small" tone="secondary" numberOfLines={2}>
              {site.domains.join(', ') || t('sites.noDomains')}
            </Text>
            <InstallStatus site={site} />
          </View>
          <Icon name="chevron-right" color={colors.faintText} />
        </Card>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.selected },
  words: { flex: 1, gap: space.xxs },
}));
