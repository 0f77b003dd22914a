import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { useSignedInUser } from '../../../hooks/useSignedInUser';
import { useStrings } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { useConversation } from '../useConversation';
import { useIsOffline } from '../useIsOffline';
import { describeState } from './describe-state';
import { offeredAction } from './offered-action';
import { useConversationSite } from './useConversationSite';
import { useStateAction } from './useStateAction';

export function StateStrip({ conversationId }: { conversationId: string }): ReactElement | null {
  const t = useStrings();
  const styles = useStyles();
  const now = useNow();
  const userId = useSignedInUser().id;
  const isOffline = useIsOffline();
  const site = useConversationSite(conversationId);
  const isAgentEnabled = site?.agentStanding === 'ready';
  const { mutate, reset, isPending, error } = useStateAction(conversationId);
  const strip = useConversation(conversationId, (conversation) => ({
    state: conversation.state,
    sentence: describeState(conversation, { userId, isAgentEnabled, now, t }),
  }));

  // A refusal speaks of the state that it was given in.
  useEffect(reset, [reset, strip?.state, isOffline]);

  if (!strip) return null;
  const action = offeredAction(strip.state, site);
  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="label" weight="regular" tone="secondary">
            {strip.sentence}
          </Text>
          {isOffline && action && (
            <Text variant="caption" tone="faint">
              {t('conversation.needsConnection')}
            </Text>
          )}
        </View>
        {action && (
          <View style={styles.action}>
            <Button
              compact
              variant={strip.state === 'needs_human' ? 'primary' : 'outline'}
              label={t(
                action === 'take-over' ? 'conversation.takeOver' : 'conversation.returnToAgent',
              )}
              disabled={isOffline}
              busy={isPending}
              onPress={() => mutate(action)}
            />
          </View>
        )}
      </View>
      {error && (
        <View style={styles.refusal}>
          <InlineError error={error} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  strip: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.panel,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, paddingVertical: space.xs },
  action: { maxWidth: '55%' },
  refusal: { paddingBottom: space.xs },
}));
