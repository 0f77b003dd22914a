import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { Spinner } from '../../components/Spinner';
import { useTeamClient } from '../../hooks/useTeamClient';
import { useStrings } from '../../i18n';
import { openInstall, openNewSite } from '../../navigation/actions';

/** Says why the list has no rows, and what to do next. */
export function EmptyInbox(): ReactElement {
  const t = useStrings();
  const client = useTeamClient();
  const { view, status } = useStore(client.inbox.store);
  const firstSiteId = useStore(client.sites.store, ({ items }) => items[0]?.id);
  const isOffline = useStore(client.link.store, (link) => link.showOffline);
  const retry = { label: t('common.retry'), onPress: () => void client.refresh() };

  if (status !== 'ready' && isOffline) {
    return (
      <EmptyState title={t('inbox.empty.offline.title')} body={t('inbox.empty.offline.body')} />
    );
  }
  if (status === 'failed') return <EmptyState title={t('inbox.loadFailed')} action={retry} />;
  if (status === 'loading') return <Spinner />;

  const siteId = view.siteId ?? firstSiteId;
  const install = {
    label: t('inbox.empty.install'),
    onPress: () => (siteId ? openInstall(siteId) : openNewSite()),
  };
  return (
    <EmptyState
      title={t(`inbox.empty.${view.filter}.title`)}
      body={t(`inbox.empty.${view.filter}.body`)}
      action={view.filter === 'all' ? install : undefined}
    />
  );
}
