import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CopyButton } from '../../components/CopyButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useStrings } from '../../i18n';
import { makeStyles } from '../../theme';
import { NoticeStrip } from './NoticeStrip';
import { useUnsentReplies, type UnsentReply } from './useUnsentReplies';

/** Keeps what was written for a conversation that is gone, until its writer lets go of it. */
export function UnsentReplies(): ReactElement | null {
  const replies = useUnsentReplies();
  return replies.length > 0 ? <UnsentNotice replies={replies} /> : null;
}

function UnsentNotice({ replies }: { replies: UnsentReply[] }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <NoticeStrip
        icon="alert"
        text={t('inbox.unsent.banner', { count: replies.length })}
        actionLabel={t('inbox.unsent.review')}
        onAction={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('inbox.unsent.title')} onClose={() => setOpen(false)}>
        <Text variant="small" tone="secondary">
          {t('inbox.unsent.reason')}
        </Text>
        {replies.map(({ key, text, discard }) => (
          <Card key={key}>
            <Text selectable>{text}</Text>
            <View style={styles.actions}>
              <Button
                compact
                variant="danger"
                label={t('inbox.unsent.discard')}
                onPress={discard}
              />
              <CopyButton text={text} />
            </View>
          </Card>
        ))}
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
}));
