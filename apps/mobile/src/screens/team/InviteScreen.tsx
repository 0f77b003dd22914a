import { ApiError, type ErrorCode, type InvitePreview } from '@live-chat/protocol';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { acceptInvite, previewInvite } from '../../api/members';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Fetched } from '../../components/Fetched';
import { InlineError } from '../../components/InlineError';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { SettingRow } from '../../components/SettingRow';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/useSession';
import { useMe } from '../../hooks/useSignedInUser';
import { useTeamClient } from '../../hooks/useTeamClient';
import { useStrings } from '../../i18n';
import { closeConversation as openInbox } from '../../navigation/actions';
import { forgetInvite, useWaitingInvite } from '../../stores/waiting-invite';
import { SignOutSheet } from '../sign-in/SignOutSheet';

const hasCode = (error: unknown, code: ErrorCode): boolean =>
  error instanceof ApiError && error.code === code;

export function InviteScreen({ token }: { token: string }): ReactElement {
  const t = useStrings();
  const { invite } = useWaitingInvite();
  const isElsewhere = useSession()?.server !== invite?.server && invite?.token === token;
  return (
    <Page title={t('team.invitation')} onBack={openInbox}>
      {isElsewhere ? <OtherServer server={invite.server} /> : <Invitation token={token} />}
    </Page>
  );
}

/** The token is shown to no server but its own. */
function OtherServer({ server }: { server: string }): ReactElement {
  const t = useStrings();
  const [isSigningOut, setSigningOut] = useState(false);
  return (
    <>
      <EmptyState
        title={t('team.otherServer', { server })}
        action={{ label: t('shell.signOut'), onPress: () => setSigningOut(true) }}
      />
      <SignOutSheet visible={isSigningOut} onClose={() => setSigningOut(false)} />
    </>
  );
}

function Invitation({ token }: { token: string }): ReactElement {
  const t = useStrings();
  const client = useTeamClient();
  const { account } = useMe();
  const preview = useQuery({ queryKey: ['invite', token], queryFn: () => previewInvite(token) });
  const join = useMutation({
    mutationFn: () => acceptInvite(token),
    async onSuccess() {
      await client.refresh();
      openInbox();
    },
  });
  const isInvalid = [preview.error, join.error].some((error) => hasCode(error, 'invite_invalid'));
  const isAnswered = preview.isSuccess || isInvalid;
  const toInbox = { label: t('team.toInbox'), onPress: openInbox };

  // Until the server answers, the sign-in may yet turn out to have expired.
  useEffect(() => {
    if (isAnswered) forgetInvite();
  }, [isAnswered]);

  if (isInvalid)
    return (
      <EmptyState title={t('errors.invite_invalid')} body={t('team.askAgain')} action={toInbox} />
    );
  if (preview.data?.accountId === account.id)
    return <EmptyState title={t('team.own')} action={toInbox} />;
  return (
    <Fetched query={preview}>
      {(invite) => (
        <>
          <InviteDetails invite={invite} />
          <InlineError error={hasCode(join.error, 'plan_limit') ? t('team.full') : join.error} />
          <Button label={t('team.join')} busy={join.isPending} onPress={() => join.mutate()} />
        </>
      )}
    </Fetched>
  );
}

function InviteDetails({
  invite: { ownerEmail, siteNames },
}: {
  invite: InvitePreview;
}): ReactElement {
  const t = useStrings();
  const { email } = useMe().user;
  return (
    <Section title={t('team.invitedBy', { email: ownerEmail })}>
      <SettingRow label={t('shell.sites')} detail={siteNames.join(', ') || t('team.noSites')} />
      <Text variant="small" tone="secondary">
        {t('team.joinAs', { email })}
      </Text>
    </Section>
  );
}
