import { MAX_PENDING_INVITES, PLANS, type Invite, type Membership } from '@live-chat/protocol';
import { useState, type ReactElement } from 'react';
import type { Team } from '../../api/members';
import { Button } from '../../components/Button';
import { Fetched } from '../../components/Fetched';
import { LinkRow } from '../../components/LinkRow';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { SettingRow } from '../../components/SettingRow';
import { Text } from '../../components/Text';
import { usePlan } from '../../hooks/usePlan';
import { useTeam } from '../../hooks/useTeam';
import { useLocale, useStrings } from '../../i18n';
import { closeAccountPage } from '../../navigation/actions';
import { formatDay } from '../plan/format-day';
import { UpgradeSheet } from '../sites/UpgradeSheet';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';
import { useTeamWords } from './useTeamWords';

type OpenSheet =
  | { name: 'member'; member: Membership }
  | { name: 'invite'; invite?: Invite }
  | { name: 'upgrade' };

export function TeamScreen(): ReactElement {
  const t = useStrings();
  const query = useTeam();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const close = (): void => setSheet(null);

  return (
    <Page title={t('team.title')} onBack={closeAccountPage}>
      <Fetched query={query}>
        {(team) => (
          <>
            <Members team={team} open={setSheet} />
            {team.invites.length > 0 && <PendingInvites team={team} open={setSheet} />}
            {team.joined.length > 0 && <JoinedTeams joined={team.joined} />}
          </>
        )}
      </Fetched>
      {sheet?.name === 'member' && <MemberSheet member={sheet.member} onClose={close} />}
      {sheet?.name === 'invite' && <InviteSheet invite={sheet.invite} onClose={close} />}
      <UpgradeSheet visible={sheet?.name === 'upgrade'} need="seats" onClose={close} />
    </Page>
  );
}

interface ListProps {
  team: Team;
  open: (sheet: OpenSheet) => void;
}

function Members({ team: { members, invites }, open }: ListProps): ReactElement {
  const t = useStrings();
  const { describeAccess } = useTeamWords();
  const hasFreeSeat = members.length < PLANS[usePlan()].seats;
  const hasTooMany = invites.length >= MAX_PENDING_INVITES;
  return (
    <Section title={t('team.members')}>
      {members.map((member) => {
        const words = { label: member.email, detail: describeAccess(member) };
        return member.role === 'owner' ? (
          <SettingRow key={member.userId} {...words} />
        ) : (
          <LinkRow
            key={member.userId}
            {...words}
            onPress={() => open({ name: 'member', member })}
          />
        );
      })}
      {(hasTooMany || members.length === 1) && (
        <Text variant="small" tone="secondary">
          {t(hasTooMany ? 'team.tooMany' : 'team.noMembers')}
        </Text>
      )}
      <Button
        label={t('team.invite')}
        disabled={hasTooMany}
        onPress={() => open({ name: hasFreeSeat ? 'invite' : 'upgrade' })}
      />
    </Section>
  );
}

function PendingInvites({ team, open }: ListProps): ReactElement {
  const t = useStrings();
  const locale = useLocale();
  const { nameSites } = useTeamWords();
  return (
    <Section title={t('team.pending')}>
      {team.invites.map((invite) => (
        <LinkRow
          key={invite.id}
          label={nameSites(invite.siteIds)}
          detail={t('team.expires', { date: formatDay(invite.expiresAt, locale) })}
          onPress={() => open({ name: 'invite', invite })}
        />
      ))}
    </Section>
  );
}

function JoinedTeams({ joined }: Pick<Team, 'joined'>): ReactElement {
  const t = useStrings();
  const { describeAccess } = useTeamWords();
  return (
    <Section title={t('team.others')}>
      {joined.map((place) => (
        <SettingRow key={place.accountId} label={place.ownerEmail} detail={describeAccess(place)} />
      ))}
    </Section>
  );
}
