import { userSchema } from '@live-chat/protocol/schemas';
import type { ReactElement } from 'react';
import { InlineError } from '../../components/InlineError';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { useSavePreferences } from '../../hooks/usePreferences';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { useStrings } from '../../i18n';

export function ThemeCard(): ReactElement {
  const t = useStrings();
  const user = useSignedInUser();
  const save = useSavePreferences();
  return (
    <Section title={t('settings.theme')}>
      <Segments
        label={t('settings.theme')}
        values={userSchema.shape.theme.options}
        nameOf={(theme) => t(`settings.themes.${theme}`)}
        chosen={(save.isPending && save.variables.theme) || user.theme}
        onChoose={(theme) => save.mutate({ theme })}
      />
      <InlineError
        error={save.error}
        onRetry={() => save.variables && save.mutate(save.variables)}
      />
    </Section>
  );
}
