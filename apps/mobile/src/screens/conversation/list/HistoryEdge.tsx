import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InlineError } from '../../../components/InlineError';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useStrings } from '../../../i18n';
import { makeStyles } from '../../../theme';
import type { History } from './useHistory';

interface Props {
  older: History['older'];
  onRetry: () => void;
}

/** Above the first message. Its height never changes, since that would move the rows below. */
export function HistoryEdge({ older, onRetry }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  return (
    <View style={styles.edge}>
      {older === 'loading' && <Spinner />}
      {older === 'failed' && (
        <InlineError error={t('conversation.history.failed')} onRetry={onRetry} />
      )}
      {older === 'offline' && (
        <Text variant="caption" tone="faint" style={styles.centred}>
          {t('conversation.history.offline')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ size }) => ({
  edge: { height: size.control, justifyContent: 'center' },
  centred: { textAlign: 'center' },
}));
