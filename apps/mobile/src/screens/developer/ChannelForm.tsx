import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, type Channel, type ChannelSettings } from '@live-chat/protocol';
import { CHANNEL_EVENTS, nameSchema, webAddressSchema } from '@live-chat/protocol/schemas';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { saveChannel } from '../../api/developer';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { FormField, VERBATIM } from '../../components/FormField';
import { InlineError } from '../../components/InlineError';
import { useDeveloperWrite } from '../../hooks/useDeveloper';
import { useStrings } from '../../i18n';

const formSchema = z.object({
  name: nameSchema,
  url: z
    .string()
    .trim()
    .transform((url) => url || null)
    .pipe(webAddressSchema.nullable()),
});

interface Props {
  /** Left out for a new one. */
  channel?: Channel;
  onDone: () => void;
}

export function ChannelForm({ channel, onDone }: Props): ReactElement {
  const t = useStrings();
  const [events, setEvents] = useState(channel?.events ?? [...CHANNEL_EVENTS]);
  const save = useDeveloperWrite('channels', (settings: ChannelSettings) =>
    saveChannel(settings, channel?.id),
  );
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: channel?.name ?? '', url: channel?.url ?? '' },
  });
  const submit = handleSubmit((typed) => save.mutate({ ...typed, events }, { onSuccess: onDone }));

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('developer.name')}
        invalid={t('sites.nameInvalid', { length: LIMITS.name })}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('url')}
      />
      <FormField
        {...VERBATIM}
        control={control}
        name="url"
        label={t('developer.channels.url')}
        hint={t('developer.channels.urlHint')}
        invalid={t('developer.channels.urlInvalid')}
        inputMode="url"
      />
      <View>
        {CHANNEL_EVENTS.map((event) => (
          <CheckRow
            key={event}
            label={t(`developer.events.${event}`)}
            checked={events.includes(event)}
            onChange={(isOn) =>
              setEvents(isOn ? [...events, event] : events.filter((other) => other !== event))
            }
          />
        ))}
      </View>
      <InlineError error={save.error} />
      <Button
        label={t('developer.channels.save')}
        busy={save.isPending}
        onPress={() => void submit()}
      />
      <Button variant="quiet" label={t('common.cancel')} onPress={onDone} />
    </>
  );
}
