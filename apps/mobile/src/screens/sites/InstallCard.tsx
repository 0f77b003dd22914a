import type { Site } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CopyBox } from '../../components/CopyBox';
import { InlineError } from '../../components/InlineError';
import { Section } from '../../components/Section';
import { useTryBubble } from '../../hooks/useSites';
import { useStrings } from '../../i18n';
import { InstallStatus } from './InstallStatus';
import { PlatformSteps } from './PlatformSteps';

export function InstallCard({ site }: { site: Site }): ReactElement {
  const t = useStrings();
  const trial = useTryBubble(site.id);
  return (
    <Section title={t('sites.install')} detail={t('sites.installDetail')}>
      <InstallStatus site={site} />
      <CopyBox text={site.snippet} label={t('sites.copySnippet')} variant="primary" />
      <Button
        variant="outline"
        label={t('sites.try')}
        busy={trial.isPending}
        onPress={() => trial.mutate()}
      />
      <InlineError error={trial.error} />
      <PlatformSteps snippet={site.snippet} />
    </Section>
  );
}
