import type { NewSource, Site } from '@live-chat/protocol';
import { newSourceSchema } from '@live-chat/protocol/schemas';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { connectSource } from '../../api/sources';
import { Button } from '../../components/Button';
import { FormField, VERBATIM } from '../../components/FormField';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { useSourceWrite } from '../../hooks/useSources';
import { useStrings } from '../../i18n';

const BLANK = {
  url: '',
  token: '',
  clientId: '',
  clientSecret: '',
  consumerKey: '',
  consumerSecret: '',
};

const CREDENTIALS = {
  website: [],
  prestashop_feed: [],
  woocommerce: ['consumerKey', 'consumerSecret'],
  shopify: ['clientId', 'clientSecret', 'token'],
} as const satisfies Record<NewSource['kind'], (keyof typeof BLANK)[]>;

interface Props {
  site: Site;
  kind: NewSource['kind'];
  onDone: () => void;
}

export function ConnectForm({ site, kind, onDone }: Props): ReactElement {
  const t = useStrings();
  const connect = useSourceWrite((source: NewSource) => connectSource(site.id, source));
  const isOwnAddress = kind === 'website' || kind === 'woocommerce';
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { ...BLANK, url: isOwnAddress ? (site.domains[0] ?? '') : '' },
  });

  function send(typed: typeof BLANK): void {
    const { data, error } = newSourceSchema.safeParse({ ...typed, kind });
    if (data) connect.mutate(data, { onSuccess: onDone });
    for (const { path } of error?.issues ?? [])
      setError(path[0] as keyof typeof BLANK, { type: 'schema' });
  }
  const submit = (): void => {
    if (!connect.isPending) void handleSubmit(send)();
  };
  const shared = { ...VERBATIM, control, onSubmitEditing: submit };

  return (
    <>
      <Text role="heading" aria-level={3} weight="semibold">
        {t(`agent.kinds.${kind}`)}
      </Text>
      <Text variant="small" tone="secondary">
        {t(`agent.connect.help.${kind}`)}
      </Text>
      <FormField
        {...shared}
        autoFocus
        name="url"
        inputMode="url"
        label={t('agent.connect.url')}
        invalid={t('agent.connect.urlInvalid')}
      />
      {CREDENTIALS[kind].map((name) => (
        <FormField
          {...shared}
          key={name}
          name={name}
          autoComplete="off"
          secureTextEntry={name !== 'clientId' && name !== 'consumerKey'}
          label={t(`agent.connect.${name}`)}
          invalid={t(
            kind === 'shopify' ? 'agent.connect.accessInvalid' : 'agent.connect.keysInvalid',
          )}
        />
      ))}
      <InlineError error={connect.error} />
      <Button label={t('agent.connect.submit')} busy={connect.isPending} onPress={submit} />
    </>
  );
}
