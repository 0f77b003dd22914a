import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { TitleBar } from '../../components/TitleBar';
import { useTeamClient } from '../../hooks/useTeamClient';
import { useStrings } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';
import { FilterBar } from './FilterBar';
import { InboxList } from './InboxList';
import { NoticeStrip } from './NoticeStrip';
import { PermissionBanner } from './PermissionBanner';
import { UnsentReplies } from './UnsentReplies';

export function InboxScreen(): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  const client = useTeamClient();
  const view = useStore(client.inbox.store, (inbox) => inbox.view);
  const isStale = useStore(
    client.inbox.store,
    ({ status, ids }) => status === 'failed' && ids.length > 0,
  );
  const isOnline = useStore(client.link.store, ({ online }) => online);
  const [isRefreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void client.refresh().finally(() => setRefreshing(false));
  }

  // A browser has no pull to refresh.
  const refreshButton = Platform.OS === 'web' && (
    <IconButton
      icon="refresh"
      size={20}
      label={t('inbox.refresh')}
      aria-busy={isRefreshing}
      color={isRefreshing ? colors.accentText : colors.secondaryText}
      onPress={refresh}
    />
  );

  return (
    <View style={styles.screen}>
      <TitleBar title={t('inbox.title')} action={refreshButton} />
      <FilterBar />
      <OfflineBanner />
      {isStale && isOnline && (
        <NoticeStrip
          icon="alert"
          text={t('inbox.loadFailed')}
          actionLabel={t('common.retry')}
          onAction={refresh}
        />
      )}
      <UnsentReplies />
      <PermissionBanner />
      {/* Another filter is another list: it starts at its top. */}
      <InboxList
        key={`${view.filter} ${view.siteId}`}
        isRefreshing={isRefreshing}
        onRefresh={refresh}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
}));
