import { PLANS } from '@live-chat/protocol';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { InlineError } from '../../components/InlineError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Page } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import { usePlan } from '../../hooks/usePlan';
import { useSites } from '../../hooks/useSites';
import { useTeamClient } from '../../hooks/useTeamClient';
import { useStrings } from '../../i18n';
import { openNewSite } from '../../navigation/actions';
import { SiteCard } from './SiteCard';
import { UpgradeSheet } from './UpgradeSheet';

export function SitesScreen(): ReactElement {
  const t = useStrings();
  const client = useTeamClient();
  const { items: sites, status } = useSites();
  const isPlanFull = sites.filter(({ role }) => role === 'owner').length >= PLANS[usePlan()].sites;
  const [isUpgradeShown, setUpgradeShown] = useState(false);
  const newSite = {
    label: t('sites.new'),
    onPress: isPlanFull ? () => setUpgradeShown(true) : openNewSite,
  };

  return (
    <Page title={t('shell.sites')} banner={<OfflineBanner />}>
      {status === 'loading' && <Spinner />}
      {status === 'failed' && (
        <InlineError error={t('sites.loadFailed')} onRetry={() => void client.refresh()} />
      )}
      {status === 'ready' && sites.length === 0 && (
        <EmptyState title={t('sites.empty')} body={t('sites.emptyDetail')} action={newSite} />
      )}
      {sites.map((site) => (
        <SiteCard key={site.id} site={site} />
      ))}
      {sites.length > 0 && <Button variant="outline" {...newSite} />}
      <UpgradeSheet visible={isUpgradeShown} onClose={() => setUpgradeShown(false)} />
    </Page>
  );
}
