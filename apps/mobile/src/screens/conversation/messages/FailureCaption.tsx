import type { SendFailure } from '@live-chat/sync';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useTeamClient } from '../../../hooks/useTeamClient';
import { describeErrorCode, useStrings } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { CaptionAction } from './CaptionAction';

interface Props {
  clientId: string;
  failure: SendFailure;
}

export function FailureCaption({ clientId, failure }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const client = useTeamClient();
  const isUpload = failure === 'upload_failed';
  return (
    <View role="alert" style={styles.failure}>
      {!isUpload && (
        <Text variant="caption" tone="error" style={styles.reason}>
          {describeErrorCode(failure, t)}
        </Text>
      )}
      <View style={styles.actions}>
        <Text variant="caption" tone="error">
          {t(isUpload ? 'conversation.delivery.uploadFailed' : 'conversation.delivery.failed')}
        </Text>
        <CaptionAction
          label={t('common.retry')}
          tone="error"
          onPress={() => client.retry(clientId)}
        />
        <CaptionAction
          label={t('common.remove')}
          tone="error"
          onPress={() => client.outbox.remove(clientId)}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  failure: { maxWidth: '100%', gap: space.xs },
  reason: { textAlign: 'right' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.xs,
  },
}));
