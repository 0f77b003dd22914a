import type { Invite } from '@live-chat/protocol';
import { useState, type ReactElement } from 'react';
import { Platform, Share } from 'react-native';
import { createInvite, revokeInvite } from '../../api/members';
import { Button } from '../../components/Button';
import { CopyBox } from '../../components/CopyBox';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTeamWrite } from '../../hooks/useTeam';
import { useLocale, useStrings } from '../../i18n';
import { formatDay } from '../plan/format-day';
import { SiteChecklist } from './SiteChecklist';

interface Props {
  /** Without one, the sheet starts by making one. */
  invite?: Invite;
  onClose: () => void;
}

export function InviteSheet({ invite: pending, onClose }: Props): ReactElement {
  const t = useStrings();
  const [siteIds, setSiteIds] = useState<string[]>([]);
  const create = useTeamWrite(createInvite);
  const invite = pending ?? create.data;

  return (
    <Sheet visible title={t(invite ? 'team.link' : 'team.invite')} onClose={onClose}>
      {invite ? (
        <InviteLink invite={invite} onRevoked={onClose} />
      ) : (
        <>
          <SiteChecklist siteIds={siteIds} onChange={setSiteIds} />
          <InlineError error={create.error} />
          <Button
            label={t('team.createLink')}
            busy={create.isPending}
            onPress={() => create.mutate(siteIds)}
          />
        </>
      )}
    </Sheet>
  );
}

function InviteLink({
  invite,
  onRevoked,
}: {
  invite: Invite;
  onRevoked: () => void;
}): ReactElement {
  const t = useStrings();
  const date = formatDay(invite.expiresAt, useLocale());
  const revoke = useTeamWrite(revokeInvite);
  return (
    <>
      <Text tone="secondary">{t('team.linkDetail', { date })}</Text>
      <CopyBox text={invite.url} label={t('common.copy')} variant="primary" />
      {Platform.OS !== 'web' && (
        <Button
          variant="outline"
          label={t('team.share')}
          onPress={() => void Share.share({ message: invite.url })}
        />
      )}
      <InlineError error={revoke.error} />
      <Button
        variant="danger"
        label={t('team.revoke')}
        busy={revoke.isPending}
        onPress={() => revoke.mutate(invite.id, { onSuccess: onRevoked })}
      />
    </>
  );
}
