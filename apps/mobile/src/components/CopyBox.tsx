import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { useStrings } from '../i18n';
import { makeStyles } from '../theme';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Text } from './Text';

const COPIED_MS = 2000;

interface Props extends Pick<ComponentProps<typeof Button>, 'label' | 'variant'> {
  text: string;
}

/** A line of code or an address, over the button that copies it. */
export function CopyBox({ text, label, variant = 'outline' }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const [outcome, setOutcome] = useState<'copied' | 'failed' | null>(null);

  useEffect(() => {
    if (outcome !== 'copied') return;
    const timer = setTimeout(() => setOutcome(null), COPIED_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  async function copy(): Promise<void> {
    setOutcome((await setStringAsync(text).catch(() => false)) ? 'copied' : 'failed');
  }

  return (
    <>
      <Text selectable variant="code" style={styles.box}>
        {text}
      </Text>
      <InlineError error={outcome === 'failed' && t('sites.copyFailed')} />
      <Button
        compact={variant === 'outline'}
        variant={variant}
        label={outcome === 'copied' ? t('common.copied') : label}
        onPress={() => void copy()}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  box: {
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.canvas,
  },
}));
