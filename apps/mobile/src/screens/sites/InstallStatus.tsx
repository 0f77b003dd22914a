import type { Site } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { Text } from '../../components/Text';
import { useStrings } from '../../i18n';

export function InstallStatus({ site }: { site: Site }): ReactElement {
  const t = useStrings();
  const isInstalled = site.installedAt !== null;
  return (
    <Text variant="label" tone={isInstalled ? 'agent' : 'accent'}>
      {t(isInstalled ? 'sites.installed' : 'sites.notInstalled')}
      {site.readOnly && ` · ${t('sites.readOnly')}`}
    </Text>
  );
}
