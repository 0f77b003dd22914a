import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@live-chat/protocol/schemas';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField, VERBATIM } from '../../components/FormField';
import { InlineError } from '../../components/InlineError';
import { SettingRow } from '../../components/SettingRow';
import { CAN_CHOOSE_SERVER, parseServerAddress } from '../../config/server-address';
import { useSendSignInMail, type SentMail } from '../../hooks/useEmailSignIn';
import { useStrings } from '../../i18n';
import { useChosenServer } from '../../stores/chosen-server';
import { GoogleButton } from './GoogleButton';
import { WordmarkPage } from './WordmarkPage';

const formSchema = z.object({
  email: emailSchema,
  server: z.string().transform(parseServerAddress).pipe(z.string()),
});

interface Props {
  email: string;
  hasExpired: boolean;
  onSent: (mail: SentMail) => void;
}

export function EmailStep({ email, hasExpired, onSent }: Props): ReactElement {
  const t = useStrings();
  const { server } = useChosenServer();
  const [isEditingServer, setEditingServer] = useState(server === null);
  const send = useSendSignInMail();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email, server: server ?? '' },
  });
  // A half-typed address is somebody else's, so a server is asked about Google only once it is whole.
  const typedServer = parseServerAddress(useWatch({ control, name: 'server' }));
  const [wholeServer, setWholeServer] = useState(typedServer);
  const submit = (): void => {
    if (!send.isPending)
      void handleSubmit((values) => send.mutate(values, { onSuccess: onSent }))();
  };

  return (
    <WordmarkPage lead={t(hasExpired ? 'signIn.expired' : 'signIn.tagline')}>
      {isEditingServer && (
        <FormField
          {...VERBATIM}
          control={control}
          name="server"
          label={t('signIn.server')}
          invalid={t('signIn.serverInvalid')}
          inputMode="url"
          placeholder="https://"
          onEndEditing={() => setWholeServer(typedServer)}
        />
      )}
      <FormField
        {...VERBATIM}
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={hasExpired ? undefined : t('signIn.noPassword')}
        invalid={t('signIn.emailInvalid')}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <InlineError error={send.error} />
      <Button label={t('signIn.sendLink')} busy={send.isPending} onPress={submit} />
      {wholeServer !== null && wholeServer === typedServer && (
        <GoogleButton server={wholeServer} onSent={onSent} />
      )}
      {CAN_CHOOSE_SERVER && !isEditingServer && (
        <SettingRow label={t('signIn.server')} detail={server ?? undefined}>
          <Button
            compact
            variant="outline"
            label={t('signIn.changeServer')}
            onPress={() => setEditingServer(true)}
          />
        </SettingRow>
      )}
    </WordmarkPage>
  );
}
