import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTeamClient } from '../../hooks/useTeamClient';
import { useStrings } from '../../i18n';
import { signOut } from '../../stores/sign-in';
import { UnsentWarning } from './UnsentWarning';

export function SignOutSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const t = useStrings();
  const client = useTeamClient();
  const leave = useMutation({ mutationFn: signOut });
  return (
    <Sheet visible={visible} title={t('shell.signOut')} onClose={onClose}>
      <Text tone="secondary">{t('shell.signOutDetail')}</Text>
      <UnsentWarning client={client} />
      <InlineError error={leave.error} />
      <Button
        variant="danger"
        label={t('shell.signOut')}
        busy={leave.isPending}
        onPress={() => leave.mutate()}
      />
      <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
