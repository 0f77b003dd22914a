import type { ReactElement } from 'react';
import { CopyBox } from '../../components/CopyBox';
import { LinkRow } from '../../components/LinkRow';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { useSession } from '../../hooks/useSession';
import { useStrings } from '../../i18n';
import { closeAccountPage } from '../../navigation/actions';
import { openWebAddress } from '../conversation/web-links';
import { ApiKeys } from './ApiKeys';
import { Channels } from './Channels';
import { Note } from './Note';
import { Tracking } from './Tracking';

export function DeveloperScreen(): ReactElement {
  const t = useStrings();
  const server = useSession()?.server ?? '';
  return (
    <Page title={t('developer.title')} onBack={closeAccountPage}>
      <Note>{t('developer.intro')}</Note>
      <Section title={t('developer.keys.title')}>
        <Note>{t('developer.keys.detail')}</Note>
        <ApiKeys />
        <LinkRow
          label={t('developer.keys.reference')}
          onPress={() => openWebAddress(`${server}/api.md`)}
        />
      </Section>
      <Section title={t('developer.mcp.title')}>
        <Note>{t('developer.mcp.detail')}</Note>
        <CopyBox text={`${server}/mcp`} label={t('developer.copyAddress')} />
        <Note>{t('developer.mcp.lovable')}</Note>
      </Section>
      <Section title={t('developer.channels.title')}>
        <Note>{t('developer.channels.detail')}</Note>
        <Channels />
      </Section>
      <Section title={t('developer.tracking.title')}>
        <Tracking />
      </Section>
    </Page>
  );
}
