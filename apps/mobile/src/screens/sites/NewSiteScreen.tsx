import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError, LIMITS } from '@live-chat/protocol';
import { domainSchema, nameSchema } from '@live-chat/protocol/schemas';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField, VERBATIM } from '../../components/FormField';
import { InlineError } from '../../components/InlineError';
import { Page } from '../../components/Page';
import { useCreateSite } from '../../hooks/useSites';
import { useStrings } from '../../i18n';
import { openInstall, openSites } from '../../navigation/actions';
import { UpgradeSheet } from './UpgradeSheet';

const formSchema = z
  .object({ name: nameSchema, domain: z.union([z.string().trim().length(0), domainSchema]) })
  .transform(({ name, domain }) => ({ name, domains: domain === '' ? [] : [domain] }));

export function NewSiteScreen(): ReactElement {
  const t = useStrings();
  const create = useCreateSite();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', domain: '' },
  });
  const submit = (): void => {
    if (create.isPending) return;
    void handleSubmit((site) => create.mutate(site, { onSuccess: ({ id }) => openInstall(id) }))();
  };
  const isPlanFull = create.error instanceof ApiError && create.error.code === 'plan_limit';

  return (
    <Page title={t('sites.new')} onBack={openSites}>
      <FormField
        control={control}
        name="name"
        label={t('sites.name')}
        hint={t('sites.nameHint')}
        invalid={t('sites.nameInvalid', { length: LIMITS.name })}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('domain')}
      />
      <FormField
        {...VERBATIM}
        control={control}
        name="domain"
        label={t('sites.domain')}
        hint={t('sites.domainHint')}
        invalid={t('sites.domainInvalid')}
        inputMode="url"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <InlineError error={!isPlanFull && create.error} />
      <Button label={t('sites.create')} busy={create.isPending} onPress={submit} />
      <UpgradeSheet visible={isPlanFull} onClose={create.reset} />
    </Page>
  );
}
