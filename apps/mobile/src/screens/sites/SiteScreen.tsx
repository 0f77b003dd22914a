import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { InlineError } from '../../components/InlineError';
import { Page } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import { useSites } from '../../hooks/useSites';
import { useStrings } from '../../i18n';
import { openSites } from '../../navigation/actions';
import { DomainsCard } from './DomainsCard';
import { InstallCard } from './InstallCard';

export function SiteScreen({ siteId }: { siteId: string }): ReactElement {
  const t = useStrings();
  const { items, status } = useSites();
  const site = items.find(({ id }) => id === siteId);

  if (!site) {
    return (
      <Page title={t('shell.sites')} onBack={openSites}>
        {status === 'loading' ? (
          <Spinner />
        ) : (
          <EmptyState title={t(status === 'failed' ? 'sites.loadFailed' : 'errors.not_found')} />
        )}
      </Page>
    );
  }
  return (
    <Page title={site.name} onBack={openSites}>
      <InlineError error={site.readOnly && t('errors.site_read_only')} />
      <InstallCard site={site} />
      <DomainsCard site={site} />
    </Page>
  );
}
