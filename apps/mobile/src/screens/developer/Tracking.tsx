import { Fragment, useState, type ReactElement } from 'react';
import { CopyBox } from '../../components/CopyBox';
import { LinkRow } from '../../components/LinkRow';
import { Text } from '../../components/Text';
import { useOwnSites } from '../../hooks/useTeam';
import { useStrings } from '../../i18n';
import { Note } from './Note';

const EVENT_EXAMPLE = "(window.liveChatEvents ||= []).push('signup')";

/** One site's line at a time, since an account may hold fifty. */
export function Tracking(): ReactElement {
  const t = useStrings();
  const sites = useOwnSites();
  const [chosenId, choose] = useState<string>();
  const open = sites.find(({ id }) => id === chosenId) ?? sites[0];
  if (!open) return <Note>{t('developer.tracking.empty')}</Note>;
  return (
    <>
      <Note>{t('developer.tracking.detail')}</Note>
      {sites.map((site) =>
        site === open ? (
          <Fragment key={site.id}>
            <Text weight="medium">{site.name}</Text>
            <CopyBox text={site.trackingSnippet} label={t('developer.tracking.copy')} />
          </Fragment>
        ) : (
          <LinkRow key={site.id} label={site.name} onPress={() => choose(site.id)} />
        ),
      )}
      <Note>{t('developer.tracking.events')}</Note>
      <Text selectable variant="code">
        {EVENT_EXAMPLE}
      </Text>
    </>
  );
}
