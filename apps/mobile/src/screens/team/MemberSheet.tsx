import type { Membership } from '@live-chat/protocol';
import { useState, type ReactElement } from 'react';
import { assignSites, removeMember } from '../../api/members';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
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

  return (
    <Sheet visible title={email} onClose={onClose}>
      {isRemoving ? (
        <>
          <Text tone="secondary">{t('team.removeDetail')}</Text>
          <InlineError error={remove.error} />
          <Button
            variant="danger"
            label={t('common.remove')}
            busy={remove.isPending}
            onPress={() => remove.mutate(userId, { onSuccess: onClose })}
          />
          <Button variant="outline" label={t('common.cancel')} onPress={() => setRemoving(false)} />
        </>
      ) : (
        <>
          <SiteChecklist siteIds={siteIds} onChange={setSiteIds} />
          <InlineError error={save.error} />
          <Button
            label={t('team.save')}
            busy={save.isPending}
            onPress={() => save.mutate({ userId, siteIds }, { onSuccess: onClose })}
          />
          <Button variant="danger" label={t('team.remove')} onPress={() => setRemoving(true)} />
        </>
      )}
    </Sheet>
  );
}
