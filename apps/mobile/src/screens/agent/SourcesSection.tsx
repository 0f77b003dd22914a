import type { Site, SourceKind } from '@live-chat/protocol';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Fetched } from '../../components/Fetched';
import { InlineError } from '../../components/InlineError';
import { LinkRow } from '../../components/LinkRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFileImport, useSources } from '../../hooks/useSources';
import { useStrings } from '../../i18n';
import { ConnectForm } from './ConnectForm';
import { describeImportError } from './describe-source';
import { ImportReport } from './ImportReport';
import { SourceCard } from './SourceCard';

const KINDS: SourceKind[] = ['file', 'website', 'shopify', 'woocommerce', 'prestashop_feed'];

/** Adding a source happens in the page and not in a sheet, where a keyboard would cover it. */
type Step = 'list' | 'choose' | Exclude<SourceKind, 'file'>;

export function SourcesSection({ site }: { site: Site }): ReactElement {
  const t = useStrings();
  const sources = useSources(site.id);
  const upload = useFileImport(site.id);
  const [step, setStep] = useState<Step>('list');
  const has = (kind: SourceKind): boolean =>
    sources.data?.some((one) => one.kind === kind) ?? false;
  const backToList = (): void => setStep('list');

  function add(kind: SourceKind): void {
    setStep(kind === 'file' ? 'list' : kind);
    if (kind === 'file') upload.mutate();
  }

  return (
    <Section title={t('agent.sources.title')} detail={t('agent.sources.detail')}>
      <Fetched query={sources}>
        {(items) =>
          items.length === 0 ? (
            <Text variant="small" tone="accent">
              {t('agent.sources.empty')}
            </Text>
          ) : (
            items.map((source) => (
              <SourceCard key={source.id} source={source} onReplace={() => add(source.kind)} />
            ))
          )
        }
      </Fetched>
      {upload.data && has('file') && <ImportReport report={upload.data} />}
      <InlineError error={upload.error && describeImportError(upload.error, t)} />
      {step === 'list' && (
        <Button
          variant="outline"
          label={t('agent.sources.add')}
          busy={upload.isPending}
          onPress={() => setStep('choose')}
        />
      )}
      {step === 'choose' &&
        KINDS.map((kind) => (
          <LinkRow
            key={kind}
            label={t(`agent.kinds.${kind}`)}
            detail={t(has(kind) ? 'agent.sources.replaces' : `agent.kindDetails.${kind}`)}
            onPress={() => add(kind)}
          />
        ))}
      {step !== 'list' && step !== 'choose' && (
        <ConnectForm key={step} site={site} kind={step} onDone={backToList} />
      )}
      {step !== 'list' && (
        <Button variant="quiet" label={t('common.cancel')} onPress={backToList} />
      )}
    </Section>
  );
}
