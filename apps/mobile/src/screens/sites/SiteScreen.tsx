import type { Site } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { InlineError } from '../../components/InlineError';
import { LinkRow } from '../../components/LinkRow';
import { Page } from '../../components/Page';
import { useStrings } from '../../i18n';
import { openAgent, openBubbleSettings, openSites } from '../../navigation/actions';
import { SiteTeamCard } from '../team/SiteTeamCard';
import { DeleteSiteButton } from './DeleteSiteButton';
import { DomainsCard } from './DomainsCard';
import { InstallCard } from './InstallCard';
import { NameCard } from './NameCard';
import { WithSite } from './WithSite';

export function SiteScreen({ siteId }: { siteId: string }): ReactElement {
  return <WithSite siteId={siteId}>{(site) => <SiteDetail site={site} />}</WithSite>;
}

function SiteDetail({ site }: { site: Site }): ReactElement {
  const t = useStrings();
  const isOwner = site.role === 'owner';
  const canEdit = isOwner && !site.readOnly;
  return (
    <Page title={site.name} onBack={openSites}>
      <InlineError error={site.readOnly && t('errors.site_read_only')} />
      <InstallCard site={site} />
      <DomainsCard site={site} />
      {canEdit && (
        <Card>
          <LinkRow
            label={t('sites.bubble.title')}
            detail={t('sites.bubble.detail')}
            onPress={() => openBubbleSettings(site.id)}
          />
          <LinkRow
            label={t('sites.agent')}
            detail={t('sites.agentDetail')}
            onPress={() => openAgent(site.id)}
          />
        </Card>
      )}
      <SiteTeamCard site={site} />
      {canEdit && <NameCard site={site} />}
      {isOwner && <DeleteSiteButton site={site} />}
    </Page>
  );
}
