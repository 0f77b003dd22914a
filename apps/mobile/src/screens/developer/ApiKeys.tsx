import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, type ApiKey } from '@live-chat/protocol';
import { DEVELOPER_LIMITS, newApiKeySchema } from '@live-chat/protocol/schemas';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { createApiKey, revokeApiKey } from '../../api/developer';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { CopyBox } from '../../components/CopyBox';
import { Fetched } from '../../components/Fetched';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { SettingRow } from '../../components/SettingRow';
import { Text } from '../../components/Text';
import { useApiKeys, useDeveloperWrite } from '../../hooks/useDeveloper';
import { useStrings } from '../../i18n';
import { Note } from './Note';
import { useMoment } from './useMoment';

export function ApiKeys(): ReactElement {
  const t = useStrings();
  return (
    <Fetched query={useApiKeys()}>
      {(keys) => (
        <>
          {keys.length === 0 && <Note>{t('developer.keys.empty')}</Note>}
          {keys.map((key) => (
            <KeyRow key={key.id} apiKey={key} />
          ))}
          <NewKey isFull={keys.length >= DEVELOPER_LIMITS.keys} />
        </>
      )}
    </Fetched>
  );
}

function KeyRow({ apiKey: { id, name, prefix, createdAt } }: { apiKey: ApiKey }): ReactElement {
  const t = useStrings();
  const moment = useMoment();
  const [isAsking, setAsking] = useState(false);
  const revoke = useDeveloperWrite('api-keys', () => revokeApiKey(id));
  const title = t('developer.keys.revokeNamed', { name });
  return (
    <SettingRow label={name} detail={`${prefix}… · ${moment(createdAt)}`}>
      <IconButton icon="trash" size={20} label={title} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={title}
          detail={t('developer.keys.revokeDetail')}
          confirmLabel={t('developer.keys.revoke')}
          call={revoke}
          onConfirm={() => revoke.mutate()}
          onClose={() => setAsking(false)}
        />
      )}
    </SettingRow>
  );
}

function NewKey({ isFull }: { isFull: boolean }): ReactElement {
  const t = useStrings();
  const create = useDeveloperWrite('api-keys', createApiKey);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(newApiKeySchema),
    defaultValues: { name: '' },
  });
  const submit = (): void => {
    if (create.isPending) return;
    void handleSubmit((key) => create.mutate(key, { onSuccess: () => reset() }))();
  };

  if (create.data) {
    return (
      <>
        <Text role="alert" variant="small" tone="accent">
          {t('developer.keys.shownOnce')}
        </Text>
        <CopyBox variant="primary" text={create.data.secret} label={t('developer.keys.copy')} />
        <Button variant="outline" label={t('developer.keys.saved')} onPress={create.reset} />
      </>
    );
  }
  if (isFull) return <Note>{t('developer.keys.full', { limit: DEVELOPER_LIMITS.keys })}</Note>;
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('developer.keys.name')}
        invalid={t('sites.nameInvalid', { length: LIMITS.name })}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <InlineError error={create.error} />
      <Button label={t('developer.keys.create')} busy={create.isPending} onPress={submit} />
    </>
  );
}
