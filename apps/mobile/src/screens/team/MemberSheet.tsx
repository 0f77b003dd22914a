import type { Membership } from '@live-chat/protocol';
import { useState, type ReactElement } from 'react';
import { assignSites, removeMember } from '../../api/members';
import { Button } from '../../components/Button';
import { Confirmation } from '../../components/ConfirmSheet';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { useTeamWrite } from '../../hooks/useTeam';
import { useStrings } from '../../i18n';
import { SiteChecklist } from './SiteChecklist';

interface Props {
  member: Membership;
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: Props): ReactElement {
  const t = useStrings();
  const { userId, email } = member;
  const [siteIds, setSiteIds] = useState(member.siteIds);
  const [isRemoving, setRemoving] = useState(false);
  const save = useTeamWrite(assignSites);
  const remove = useTeamWrite(removeMember);

  if (isRemoving) {
    return (
      <Sheet visible title={email} onClose={onClose}>
        <Confirmation
          detail={t('team.removeDetail')}
          confirmLabel={t('common.remove')}
          call={remove}
          onConfirm={() => remove.mutate(userId, { onSuccess: onClose })}
          onClose={() => setRemoving(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet visible title={email} onClose={onClose}>
      <SiteChecklist siteIds={siteIds} onChange={setSiteIds} />
      <InlineError error={save.error} />
      <Button
        label={t('team.save')}
        busy={save.isPending}
        onPress={() => save.mutate({ userId, siteIds }, { onSuccess: onClose })}
      />
      <Button variant="danger" label={t('team.remove')} onPress={() => setRemoving(true)} />
    </Sheet>
  );
}
