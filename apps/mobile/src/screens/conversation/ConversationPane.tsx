import { useEffect, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useTeamClient } from '../../hooks/useTeamClient';
import { useStrings } from '../../i18n';
import { closeConversation } from '../../navigation/actions';
import { makeStyles } from '../../theme';
import { Composer } from './composer/Composer';
import { KeyboardFrame } from './composer/KeyboardFrame';
import { ConversationHeader } from './header/ConversationHeader';
import { StateStrip } from './header/StateStrip';
import { Transcript } from './list/Transcript';
import { useConversation } from './useConversation';

interface Props {
  conversationId: string;
  /** Left out when the inbox sits beside the pane. */
  onBack?: () => void;
}

export function ConversationPane(props: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pane}>
      <View style={styles.contained}>
        <KeyboardFrame>
          <OpenConversation key={props.conversationId} {...props} />
        </KeyboardFrame>
      </View>
    </View>
  );
}

function OpenConversation({ conversationId, onBack }: Props): ReactElement {
  const t = useStrings();
  const client = useTeamClient();
  const thread = client.threads.get(conversationId);
  const isGone = useStore(thread.store, ({ status }) => status === 'gone');
  const isWithAgent = useConversation(
    conversationId,
    ({ state }) => state === 'agent' || state === 'needs_human',
  );

  useEffect(() => client.open(conversationId), [client, conversationId]);

  return (
    <>
      <ConversationHeader conversationId={conversationId} onBack={onBack} />
      {onBack && <OfflineBanner />}
      {isGone ? (
        <EmptyState
          title={t('conversation.gone.title')}
          body={t('conversation.gone.body')}
          action={{ label: t('conversation.gone.action'), onPress: closeConversation }}
        />
      ) : (
        <>
          <StateStrip conversationId={conversationId} />
          <Transcript conversationId={conversationId} thread={thread} />
          <Composer
            conversationId={conversationId}
            placeholder={t(isWithAgent ? 'conversation.replyToTakeOver' : 'conversation.reply')}
          />
        </>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pane: { flex: 1, backgroundColor: colors.canvas },
  // A browser then lays out the pane alone when something in it changes.
  contained: { position: 'absolute', inset: 0, ...Platform.select({ web: { contain: 'strict' } }) },
}));
