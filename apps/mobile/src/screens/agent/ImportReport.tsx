import type { FileImport } from '@live-chat/protocol';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useStrings } from '../../i18n';

const SHOWN_AT_FIRST = 5;

/** Which rows of the file just sent were left out, and why. */
export function ImportReport({ report }: { report: FileImport }): ReactElement {
  const t = useStrings();
  const [showsAll, setShowsAll] = useState(false);
  const { skipped, skippedCount: count } = report;
  const shown = showsAll ? skipped : skipped.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <Text role="status" variant="small" weight="medium" tone={count > 0 ? 'accent' : 'agent'}>
        {count > 0 ? t('agent.file.skipped', { count }) : t('agent.file.allRead')}
      </Text>
      {shown.map(({ line, code, value }, place) => (
        <Text key={place} selectable variant="small" tone="secondary">
          {t('agent.file.line', { line, reason: t(`agent.skips.${code}`, { value: value ?? '' }) })}
        </Text>
      ))}
      {shown.length < skipped.length && (
        <Button
          compact
          variant="quiet"
          label={t('agent.file.show', { number: skipped.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
