import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, type Site } from '@live-chat/protocol';
import { newSiteSchema } from '@live-chat/protocol/schemas';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { InlineError } from '../../components/InlineError';
import { useChangeSite } from '../../hooks/useSites';
import { useStrings } from '../../i18n';

const formSchema = newSiteSchema.pick({ name: true });

export function NameCard({ site }: { site: Site }): ReactElement {
  const t = useStrings();
  const save = useChangeSite(site.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    values: { name: site.name },
  });
  const submit = (): void => void handleSubmit((changes) => save.mutate(changes))();
  return (
    <Card>
      <FormField
        control={control}
        name="name"
        label={t('sites.name')}
        hint={t('sites.nameHint')}
        invalid={t('sites.nameInvalid', { length: LIMITS.name })}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <InlineError error={save.error} />
      <Button
        variant="outline"
        label={t('sites.rename')}
        disabled={!formState.isDirty}
        busy={save.isPending}
        onPress={submit}
      />
    </Card>
  );
}
