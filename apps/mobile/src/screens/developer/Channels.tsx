import { DEVELOPER_LIMITS } from '@live-chat/protocol/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Fetched } from '../../components/Fetched';
import { useChannels } from '../../hooks/useDeveloper';
import { useStrings } from '../../i18n';
import { makeStyles } from '../../theme';
import { ChannelDetails } from './ChannelDetails';
import { ChannelForm } from './ChannelForm';
import { Note } from './Note';

export function Channels(): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  return (
    <Fetched query={useChannels()}>
      {(channels) => (
        <>
          {channels.map((channel) => (
            <View key={channel.id} role="group" aria-label={channel.name} style={styles.part}>
              <ChannelDetails channel={channel} />
            </View>
          ))}
          <View style={styles.part}>
            {channels.length < DEVELOPER_LIMITS.channels ? (
              <NewChannel isFirst={channels.length === 0} />
            ) : (
              <Note>{t('developer.channels.full', { limit: DEVELOPER_LIMITS.channels })}</Note>
            )}
          </View>
        </>
      )}
    </Fetched>
  );
}

function NewChannel({ isFirst }: { isFirst: boolean }): ReactElement {
  const t = useStrings();
  const [isOpen, setOpen] = useState(false);
  if (isOpen) return <ChannelForm onDone={() => setOpen(false)} />;
  return (
    <>
      {isFirst && <Note>{t('developer.channels.empty')}</Note>}
      <Button variant="outline" label={t('developer.channels.new')} onPress={() => setOpen(true)} />
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  part: { gap: space.md, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.border },
}));
