import type { Membership } from '@live-chat/protocol';
import { useSites } from '../../hooks/useSites';
import { useStrings } from '../../i18n';

interface TeamWords {
  nameSites: (siteIds: string[]) => string;
  /** What a member sees, or why they see nothing. */
  describeAccess: (member: Membership) => string;
}

export function useTeamWords(): TeamWords {
  const t = useStrings();
  const { items: sites } = useSites();

  function nameSites(siteIds: string[]): string {
    const names = sites.filter(({ id }) => siteIds.includes(id)).map(({ name }) => name);
    return names.length > 0 ? names.join(', ') : t('team.noSites');
  }

  function describeAccess({ role, suspended, siteIds }: Membership): string {
    if (role === 'owner') return t('team.owner');
    return suspended ? t('team.suspended') : nameSites(siteIds);
  }

  return { nameSites, describeAccess };
}
