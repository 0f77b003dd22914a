import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../components/Text';
import { useStrings } from '../i18n';
import { makeStyles } from '../theme';

interface Props {
  routes: Route<string>[];
  descriptors: Record<string, { render(): ReactElement }>;
}

/** A stack laid flat: its first screen on the left, and its top screen on the right. */
export function SplitView({ routes, descriptors }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const [home, ...details] = routes;
  const detail = details.at(-1);
  const isOnSites = home && getFocusedRouteNameFromRoute(home) === 'Sites';
  return (
    <View style={styles.split}>
      <View style={styles.list}>{home && descriptors[home.key]?.render()}</View>
      <View key={detail?.key} style={styles.detail}>
        {detail ? (
          descriptors[detail.key]?.render()
        ) : (
          <Text tone="faint" weight="light" style={styles.hint}>
            {t(isOnSites ? 'shell.pickSite' : 'shell.pickConversation')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  split: { flex: 1, flexDirection: 'row' },
  list: {
    width: size.listPane,
    maxWidth: '50%',
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  detail: { flex: 1 },
  hint: { margin: 'auto', padding: space.xl, textAlign: 'center' },
}));
