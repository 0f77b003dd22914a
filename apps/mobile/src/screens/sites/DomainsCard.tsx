import { zodResolver } from '@hookform/resolvers/zod';
import { isListed, LIMITS, type Site } from '@live-chat/protocol';
import { domainSchema } from '@live-chat/protocol/schemas';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField, VERBATIM } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { Section } from '../../components/Section';
import { SettingRow } from '../../components/SettingRow';
import { Text } from '../../components/Text';
import { useChangeSite } from '../../hooks/useSites';
import { useStrings } from '../../i18n';

const formSchema = z.object({ domain: domainSchema });

export function DomainsCard({ site }: { site: Site }): ReactElement {
  const t = useStrings();
  const save = useChangeSite(site.id);
  const canEdit = site.role === 'owner' && !site.readOnly;
  const { domains } = site;
  return (
    <Section title={t('sites.domains')}>
      <Text variant="small" tone={domains.length > 0 ? 'secondary' : 'accent'}>
        {t(domains.length > 0 ? 'sites.domainsDetail' : 'sites.noDomains')}
      </Text>
      {domains.map((domain) => (
        <SettingRow key={domain} label={domain}>
          {canEdit && (
            <IconButton
              icon="trash"
              size={20}
              label={t('sites.removeDomain', { domain })}
              disabled={save.isPending}
              onPress={() => save.mutate({ domains: domains.filter((other) => other !== domain) })}
            />
          )}
        </SettingRow>
      ))}
      {canEdit && <NewDomainField domains={domains} save={save} />}
      <InlineError error={save.error} />
    </Section>
  );
}

interface NewDomainProps {
  domains: string[];
  save: ReturnType<typeof useChangeSite>;
}

function NewDomainField({ domains, save }: NewDomainProps): ReactElement {
  const t = useStrings();
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { domain: '' },
  });

  function add({ domain }: { domain: string }): void {
    const limit = LIMITS.domainsPerSite;
    const refuse = (message: string): void => setError('domain', { type: 'sentence', message });
    if (isListed(domain, domains)) refuse(t('sites.domainListed'));
    else if (domains.length >= limit) refuse(t('sites.domainsFull', { limit }));
    else save.mutate({ domains: [...domains, domain] }, { onSuccess: () => reset() });
  }
  const submit = (): void => {
    if (!save.isPending) void handleSubmit(add)();
  };

  return (
    <FormField
      {...VERBATIM}
      control={control}
      name="domain"
      label={t('sites.domain')}
      invalid={t('sites.domainInvalid')}
      inputMode="url"
      enterKeyHint="done"
      onSubmitEditing={submit}
      action={
        <Button
          variant="outline"
          label={t('sites.addDomain')}
          busy={save.isPending}
          onPress={submit}
        />
      }
    />
  );
}
