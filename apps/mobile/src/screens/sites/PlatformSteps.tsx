import { lovablePrompt } from '@live-chat/protocol';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CopyBox } from '../../components/CopyBox';
import { InlineError } from '../../components/InlineError';
import { LinkRow } from '../../components/LinkRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { usePrestashopDownload } from '../../hooks/useSites';
import { useStrings } from '../../i18n';
import { makeStyles } from '../../theme';

const PLATFORMS = ['shopify', 'prestashop', 'wordpress', 'lovable', 'other'] as const;
const STEPS = ['first', 'second', 'third'] as const;

type Platform = (typeof PLATFORMS)[number];

/** A row for each platform, which opens its steps. */
export function PlatformSteps({ snippet }: { snippet: string }): ReactElement {
  const t = useStrings();
  const [open, setOpen] = useState<Platform | null>(null);
  const nameOf = (platform: Platform): string => t(`sites.platforms.${platform}.name`);
  return (
    <View>
      <Text variant="label" tone="secondary">
        {t('sites.stepByStep')}
      </Text>
      {PLATFORMS.map((platform) => (
        <LinkRow key={platform} label={nameOf(platform)} onPress={() => setOpen(platform)} />
      ))}
      {open && (
        <Sheet visible title={nameOf(open)} onClose={() => setOpen(null)}>
          <Steps platform={open} />
          {open === 'prestashop' ? (
            <ModuleDownload />
          ) : (
            <CopyBox
              text={open === 'lovable' ? lovablePrompt(snippet) : snippet}
              label={t('common.copy')}
              variant="primary"
            />
          )}
        </Sheet>
      )}
    </View>
  );
}

function Steps({ platform }: { platform: Platform }): ReactElement[] {
  const t = useStrings();
  const styles = useStyles();
  return STEPS.map((step, index) => (
    <View key={step} style={styles.step}>
      <Text tone="accent" weight="semibold" style={styles.number}>
        {index + 1}
      </Text>
      <Text style={styles.words}>{t(`sites.platforms.${platform}.${step}`)}</Text>
    </View>
  ));
}

function ModuleDownload(): ReactElement {
  const t = useStrings();
  const download = usePrestashopDownload();
  return (
    <>
      <Button label={t('sites.downloadModule')} onPress={() => download.mutate()} />
      <InlineError error={download.error} />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  step: { flexDirection: 'row', gap: space.sm },
  number: { minWidth: space.lg },
  words: { flex: 1 },
}));
