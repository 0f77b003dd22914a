import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AttachmentView } from '../../../attachments/AttachmentView';
import { QueuedFileView } from '../../../attachments/QueuedFileView';
import { useStrings } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { captionOf } from '../list/rows';
import { Caption, type MessageProps } from './Caption';
import { FailureCaption } from './FailureCaption';
import { usePillStyle } from './usePillStyle';
import { PlainText } from './PlainText';

const LOOKS = { queued: 'queued', failed: 'failed', sent: 'outgoing', seen: 'outgoing' } as const;

/** The visitor's words on the left, the team's on the right. */
export function PersonMessage({ row, onToggleOriginals }: MessageProps): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { author, stored, queued, text, delivery } = row;
  const look = delivery === null ? 'incoming' : LOOKS[delivery];
  const pill = usePillStyle(look);
  return (
    <View
      role="article"
      testID="thread-row"
      aria-label={
        author === 'teammate' ? (stored?.memberName ?? '') : t(`conversation.author.${author}`)
      }
      style={[
        styles.message,
        delivery === null ? styles.left : styles.right,
        queued?.failure && styles.failed,
      ]}
    >
      {stored?.attachments.map((attachment) => (
        <AttachmentView key={attachment.key} attachment={attachment} />
      ))}
      {queued?.file && <QueuedFileView key={queued.clientId} entry={queued} />}
      {text !== '' && (
        <PlainText text={text} isInverted={look === 'outgoing' || look === 'queued'} style={pill} />
      )}
      {queued?.failure ? (
        <FailureCaption clientId={queued.clientId} failure={queued.failure} />
      ) : (
        row.endsGroup && <Caption row={captionOf(row)} onToggleOriginals={onToggleOriginals} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  message: { gap: space.xs, paddingBottom: space.xs },
  failed: { paddingBottom: space.md },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
}));
