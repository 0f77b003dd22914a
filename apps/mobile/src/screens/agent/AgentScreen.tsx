import type { ReactElement } from 'react';
import { Page } from '../../components/Page';
import { useStrings } from '../../i18n';
import { openInstall } from '../../navigation/actions';
import { WithSite } from '../sites/WithSite';
import { AgentSwitch } from './AgentSwitch';
import { InstructionsSection } from './InstructionsSection';
import { SourcesSection } from './SourcesSection';

export function AgentScreen({ siteId }: { siteId: string }): ReactElement {
  const t = useStrings();
  return (
    <WithSite ownerOnly siteId={siteId}>
      {(site) => (
        <Page title={t('agent.title')} onBack={() => openInstall(siteId)}>
          <AgentSwitch site={site} />
          <SourcesSection site={site} />
          <InstructionsSection site={site} />
        </Page>
      )}
    </WithSite>
  );
}
