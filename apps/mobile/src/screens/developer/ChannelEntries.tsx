import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Fetched } from '../../components/Fetched';
import { Text } from '../../components/Text';
import { useChannelEntries } from '../../hooks/useDeveloper';
import { useStrings } from '../../i18n';
import { Note } from './Note';
import { useMoment } from './useMoment';

const SHOWN_AT_FIRST = 3;

export function ChannelEntries({ channelId }: { channelId: string }): ReactElement {
  const t = useStrings();
  const moment = useMoment();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Fetched query={useChannelEntries(channelId)}>
      {(entries) => (
        <>
          {entries.length === 0 && <Note>{t('developer.channels.noEntries')}</Note>}
          {entries.slice(0, shown).map(({ id, text, createdAt }) => (
            <View key={id}>
              <Text variant="caption" tone="faint">
                {moment(createdAt)}
              </Text>
              <Text selectable variant="small">
                {text}
              </Text>
            </View>
          ))}
          {entries.length > shown && (
            <Button
              compact
              variant="quiet"
              label={t('developer.channels.showAll', { total: entries.length })}
              onPress={() => setShown(Infinity)}
            />
          )}
        </>
      )}
    </Fetched>
  );
}
