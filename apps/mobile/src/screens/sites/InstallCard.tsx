import type { Site } from '@live-chat/protocol';
import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { useTryBubble } from '../../hooks/useSites';
import { useStrings } from '../../i18n';
import { makeStyles } from '../../theme';

const COPIED_MS = 2000;

export function InstallCard({ site }: { site: Site }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const trial = useTryBubble(site.id);
  const [copy, setCopy] = useState<'copied' | 'failed' | null>(null);

  useEffect(() => {
    if (copy !== 'copied') return;
    const timer = setTimeout(() => setCopy(null), COPIED_MS);
    return () => clearTimeout(timer);
  }, [copy]);

  async function copySnippet(): Promise<void> {
    setCopy((await setStringAsync(site.snippet).catch(() => false)) ? 'copied' : 'failed');
  }

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        {t('sites.install')}
      </Text>
      <Text variant="small" tone="secondary">
        {t('sites.installDetail')}
      </Text>
      <Text selectable variant="code" style={styles.snippet}>
        {site.snippet}
      </Text>
      <InlineError error={copy === 'failed' && t('sites.copyFailed')} />
      <Button
        label={t(copy === 'copied' ? 'common.copied' : 'sites.copySnippet')}
        onPress={() => void copySnippet()}
      />
      <Button
        variant="outline"
        label={t('sites.try')}
        busy={trial.isPending}
        onPress={() => trial.mutate()}
      />
      <InlineError error={trial.error} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  snippet: {
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.canvas,
  },
}));
