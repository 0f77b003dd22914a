import { hostOf, type Channel, type ChannelResult } from '@live-chat/protocol';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { deleteChannel, testChannel } from '../../api/developer';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { CopyBox } from '../../components/CopyBox';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { SettingRow } from '../../components/SettingRow';
import { Text } from '../../components/Text';
import { useDeveloperWrite } from '../../hooks/useDeveloper';
import { useStrings } from '../../i18n';
import { makeStyles } from '../../theme';
import { ChannelEntries } from './ChannelEntries';
import { ChannelForm } from './ChannelForm';
import { Note } from './Note';
import { useMoment } from './useMoment';

export function ChannelDetails({ channel }: { channel: Channel }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const [isEditing, setEditing] = useState(false);
  const test = useDeveloperWrite('channels', () => testChannel(channel.id));
  const host = channel.url && hostOf(channel.url);

  if (isEditing) return <ChannelForm channel={channel} onDone={() => setEditing(false)} />;
  return (
    <>
      <SettingRow label={channel.name} detail={host ?? t('developer.channels.receivesOnly')}>
        <DeleteButton channel={channel} />
      </SettingRow>
      {channel.url !== null && <LastResult result={channel.lastResult} />}
      <InlineError error={test.error} />
      <View style={styles.actions}>
        {channel.url !== null && (
          <Button
            compact
            variant="outline"
            label={t('developer.channels.test')}
            busy={test.isPending}
            onPress={() => test.mutate()}
          />
        )}
        <Button
          compact
          variant="outline"
          label={t('developer.channels.edit')}
          onPress={() => setEditing(true)}
        />
      </View>
      <Note>{t('developer.channels.inbound')}</Note>
      <CopyBox text={channel.inboundUrl} label={t('developer.copyAddress')} />
      <ChannelEntries channelId={channel.id} />
    </>
  );
}

function LastResult({ result }: { result: ChannelResult | null }): ReactElement {
  const t = useStrings();
  const moment = useMoment();
  if (!result) return <Note>{t('developer.results.none')}</Note>;
  const { outcome, status, at } = result;
  const isDelivered = outcome === 'delivered';
  const code = !isDelivered && status && `HTTP ${status}`;
  return (
    <Text role="status" variant="small" tone={isDelivered ? 'agent' : 'error'}>
      {[t(`developer.results.${outcome}`), code, moment(at)].filter(Boolean).join(' · ')}
    </Text>
  );
}

function DeleteButton({ channel: { id, name } }: { channel: Channel }): ReactElement {
  const t = useStrings();
  const [isAsking, setAsking] = useState(false);
  const remove = useDeveloperWrite('channels', () => deleteChannel(id));
  const title = t('developer.channels.deleteNamed', { name });
  return (
    <>
      <IconButton icon="trash" size={20} label={title} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={title}
          detail={t('developer.channels.deleteDetail')}
          confirmLabel={t('developer.channels.delete')}
          call={remove}
          onConfirm={() => remove.mutate()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
