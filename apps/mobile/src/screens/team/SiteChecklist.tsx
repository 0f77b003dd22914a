import type { ReactElement } from 'react';
import { CheckRow } from '../../components/CheckRow';
import { Text } from '../../components/Text';
import { useOwnSites } from '../../hooks/useTeam';
import { useStrings } from '../../i18n';
import { withSite } from './with-site';

interface Props {
  siteIds: string[];
  onChange: (siteIds: string[]) => void;
}

export function SiteChecklist({ siteIds, onChange }: Props): ReactElement {
  const t = useStrings();
  const sites = useOwnSites();
  return (
    <>
      <Text tone="secondary">{t(sites.length > 0 ? 'team.pickSites' : 'team.noSitesYet')}</Text>
      {sites.map(({ id, name }) => (
        <CheckRow
          key={id}
          label={name}
          checked={siteIds.includes(id)}
          onChange={(isTicked) => onChange(withSite(siteIds, id, isTicked))}
        />
      ))}
    </>
  );
}
