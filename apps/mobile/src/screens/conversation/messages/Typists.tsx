import type { Typist } from '@live-chat/sync';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../../components/Text';
import { useTeamClient } from '../../../hooks/useTeamClient';
import { useStrings } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { Pill } from './Pill';

export function Typists({ conversationId }: { conversationId: string }): ReactElement {
  const styles = useStyles();
  const typists = useStore(useTeamClient().typing.store, (typing) => typing[conversationId]);
  return (
    <View style={styles.typists}>
      {typists?.map((typist) => (
        <Typing key={typist.memberId ?? typist.sender} {...typist} />
      ))}
    </View>
  );
}

function Typing({ sender, memberName }: Typist): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  if (sender === 'visitor') {
    return (
      <Pill look="incoming">
        <Text variant="small" weight="light" tone="secondary" style={styles.fullLine}>
          {t('conversation.typing.visitor')}
        </Text>
      </Pill>
    );
  }
  return (
    <Text variant="label" tone="agent" style={sender === 'member' && styles.right}>
      {t(`conversation.typing.${sender}`, { name: memberName ?? '' })}
    </Text>
  );
}

const useStyles = makeStyles(({ space, typeScale }) => ({
  typists: { gap: space.sm, paddingBottom: space.xs },
  fullLine: { lineHeight: typeScale.body.lineHeight },
  right: { textAlign: 'right' },
}));
