import { LIMITS, type Site } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { InlineError } from '../../components/InlineError';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useChangeSite } from '../../hooks/useSites';
import { useStrings } from '../../i18n';

/** By site. They outlive the screen, so that going back loses nothing that was typed. */
const useUnsaved = create<Partial<Record<string, string>>>(() => ({}));

export function InstructionsSection({ site }: { site: Site }): ReactElement {
  const t = useStrings();
  const save = useChangeSite(site.id);
  const text = useUnsaved((bySite) => bySite[site.id]) ?? site.agentInstructions;
  const counts = { length: text.length, limit: LIMITS.agentInstructions };
  const isTooLong = counts.length > counts.limit;
  const isChanged = text !== site.agentInstructions;

  function forgetIfUnchanged(): void {
    if (useUnsaved.getState()[site.id] === text) useUnsaved.setState({ [site.id]: undefined });
  }

  return (
    <Section title={t('agent.instructions.title')} detail={t('agent.instructions.detail')}>
      <Field
        multiline
        numberOfLines={7}
        label={t('agent.instructions.label')}
        placeholder={t('agent.instructions.example')}
        hint={t('agent.instructions.count', counts)}
        error={isTooLong ? t('agent.instructions.tooLong', counts) : undefined}
        value={text}
        onChangeText={(typed) => useUnsaved.setState({ [site.id]: typed })}
      />
      <InlineError error={save.error} />
      <Button
        label={t('agent.instructions.save')}
        disabled={!isChanged || isTooLong}
        busy={save.isPending}
        onPress={() =>
          void save
            .mutateAsync({ agentInstructions: text })
            .then(forgetIfUnchanged, () => undefined)
        }
      />
      {(isChanged || save.isSuccess) && (
        <Text role="status" variant="small" tone={isChanged ? 'accent' : 'agent'}>
          {t(isChanged ? 'agent.instructions.unsaved' : 'agent.instructions.saved')}
        </Text>
      )}
    </Section>
  );
}
