import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeError, useStrings } from '../i18n';
import { makeStyles } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  /** Whatever was thrown, or a translated sentence. With neither, nothing is drawn. */
  error: unknown;
  onRetry?: () => void;
}

export function InlineError({ error, onRetry }: Props): ReactElement | null {
  const t = useStrings();
  const styles = useStyles();
  if (!error) return null;
  return (
    <View role="alert" style={styles.row}>
      <Text variant="small" tone="error" style={styles.sentence}>
        {typeof error === 'string' ? error : describeError(error, t)}
      </Text>
      {onRetry && (
        <Button compact variant="outline" label={t('common.retry')} onPress={() => onRetry()} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  sentence: { flex: 1 },
}));
