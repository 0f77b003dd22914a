import type { Membership, Site } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { assignSites } from '../../api/members';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { Fetched } from '../../components/Fetched';
import { InlineError } from '../../components/InlineError';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTeam, useTeamWrite } from '../../hooks/useTeam';
import { useStrings } from '../../i18n';
import { openAccountPage } from '../../navigation/actions';
import { withSite } from './with-site';

/** Who may see a site. Only its owner is shown this. */
export function SiteTeamCard({ site }: { site: Site }): ReactElement | null {
  return site.role === 'owner' ? <TeamAccess siteId={site.id} /> : null;
}

function TeamAccess({ siteId }: { siteId: string }): ReactElement {
  const t = useStrings();
  const query = useTeam();
  return (
    <Section title={t('team.access')}>
      <Fetched query={query}>
        {({ members }) => (
          <MemberChecklist
            siteId={siteId}
            members={members.filter(({ role }) => role === 'member')}
          />
        )}
      </Fetched>
      <Button variant="outline" label={t('team.manage')} onPress={() => openAccountPage('Team')} />
    </Section>
  );
}

interface ChecklistProps {
  siteId: string;
  members: Membership[];
}

function MemberChecklist({ siteId, members }: ChecklistProps): ReactElement {
  const t = useStrings();
  const save = useTeamWrite(assignSites);
  if (members.length === 0) {
    return (
      <Text variant="small" tone="secondary">
        {t('team.onlyYou')}
      </Text>
    );
  }
  return (
    <>
      {members.map(({ userId, email, siteIds, suspended }) => (
        <CheckRow
          key={userId}
          label={email}
          detail={suspended ? t('team.suspended') : undefined}
          checked={siteIds.includes(siteId)}
          disabled={save.isPending}
          onChange={(isTicked) =>
            save.mutate({ userId, siteIds: withSite(siteIds, siteId, isTicked) })
          }
        />
      ))}
      <InlineError error={save.error} />
    </>
  );
}
