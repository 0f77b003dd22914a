import type { Site } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { InlineError } from '../../components/InlineError';
import { Page } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import { useSites } from '../../hooks/useSites';
import { useTeamClient } from '../../hooks/useTeamClient';
import { useStrings } from '../../i18n';
import { openSites } from '../../navigation/actions';

interface Props {
  siteId: string;
  /** No button leads a member to such a screen, but its address does. */
  ownerOnly?: boolean;
  children: (site: Site) => ReactElement;
}

/** Draws a screen about one site or, until the site is at hand, says why not. */
export function WithSite({ siteId, ownerOnly, children }: Props): ReactElement {
  const t = useStrings();
  const client = useTeamClient();
  const { items, status } = useSites();
  const site = items.find(({ id }) => id === siteId);
  if (site && (!ownerOnly || site.role === 'owner')) return children(site);
  return (
    <Page title={t('shell.sites')} onBack={openSites}>
      {status === 'loading' && <Spinner />}
      {status === 'failed' && (
        <InlineError error={t('sites.loadFailed')} onRetry={() => void client.refresh()} />
      )}
      {status === 'ready' && (
        <EmptyState title={t(site ? 'errors.forbidden' : 'errors.not_found')} />
      )}
    </Page>
  );
}
