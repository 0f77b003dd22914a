import type { Typist } from '@live-chat/sync';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../../components/Text';
import { useTeamClient } from '../../../hooks/useTeamClient';
import { useStrings } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { usePillStyle } from './usePillStyle';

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
  const pill = usePillStyle('incoming');
  if (sender === 'visitor') {
    return (
      <Text variant="small" weight="light" tone="secondary" style={[pill, styles.fullLine]}>
        {t('conversation.typing.visitor')}
      </Text>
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
