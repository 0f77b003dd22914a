import { Suspense, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useStrings } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { captionOf } from '../list/rows';
import { AgentCards } from './AgentCards';
import { Caption, type MessageProps } from './Caption';
import { MarkdownText } from './markdown';
import { PlainText } from './PlainText';
import { clockTime } from './clock-time';

/** Most answers have no markup, and need neither the parser nor its download. */
const MARKUP = /[*_`#>[|~\\]|^\s*(?:[-+]|\d+[.)])\s/m;

export function AgentMessage({ row, onToggleOriginals }: MessageProps): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { stored, text } = row;
  const author = t('conversation.author.agent');
  const plain = text !== '' && <PlainText text={text} />;
  return (
    <View role="article" testID="thread-row" aria-label={author} style={styles.message}>
      <Text variant="label" tone="agent">
        {author}
        {stored && ` · ${clockTime(stored.createdAt)}`}
      </Text>
      {MARKUP.test(text) ? (
        <Suspense fallback={plain}>
          <MarkdownText text={text} />
        </Suspense>
      ) : (
        plain
      )}
      {stored?.cards && <AgentCards cards={stored.cards} />}
      {row.translation !== 'none' && (
        <Caption row={captionOf(row)} onToggleOriginals={onToggleOriginals} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  message: { gap: space.xs, paddingBottom: space.lg },
}));
