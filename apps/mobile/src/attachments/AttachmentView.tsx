import type { Attachment } from '@live-chat/protocol';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  View,
  type PressableStateCallbackType,
  type ViewStyle,
} from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useStrings } from '../i18n';
import { makeStyles, useTheme } from '../theme';
import { FileChip } from './FileChip';
import { isDrawable } from './picked-file';
import { PictureFrame } from './PictureFrame';
import { PictureViewer } from './PictureViewer';
import { useDownload } from './useDownload';
import { usePicture } from './usePicture';

interface Props {
  attachment: Attachment;
}

export function AttachmentView({ attachment }: Props): ReactElement {
  const Kind = isDrawable(attachment) ? SentPicture : SentFile;
  // The list recycles its rows, and one file's state must not pass to the next.
  return <Kind key={attachment.key} attachment={attachment} />;
}

const dimWhenPressed = ({ pressed }: PressableStateCallbackType): ViewStyle => ({
  maxWidth: '100%',
  opacity: pressed ? 0.7 : 1,
});

function SentPicture({ attachment }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  const { imageProps, hasFailed, retry } = usePicture(attachment.key);
  const [isOpen, setIsOpen] = useState(false);
  const open = (): void => {
    if (hasFailed) retry();
    Keyboard.dismiss();
    setIsOpen(true);
  };
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('attachments.view', { name: attachment.name })}
        onPress={open}
        style={dimWhenPressed}
      >
        <PictureFrame picture={attachment}>
          <Image {...imageProps} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          {hasFailed && (
            <View style={styles.failure}>
              <Icon name="image" color={colors.secondaryText} />
              <Text variant="caption" tone="secondary" style={styles.centred}>
                {t('attachments.notLoaded')}
              </Text>
            </View>
          )}
        </PictureFrame>
      </Pressable>
      {isOpen && <PictureViewer attachment={attachment} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SentFile({ attachment }: Props): ReactElement {
  const t = useStrings();
  const { colors } = useTheme();
  const download = useDownload(attachment);
  return (
    <Pressable
      role="button"
      aria-label={t('attachments.download', { name: attachment.name })}
      aria-busy={download.isPending}
      onPress={() => download.mutate()}
      style={dimWhenPressed}
    >
      <FileChip
        file={attachment}
        problem={download.isError ? t('attachments.notOpened') : undefined}
      >
        <View>
          <Icon
            name={download.isPending ? 'clock' : 'download'}
            size={18}
            color={colors.faintText}
          />
        </View>
      </FileChip>
    </Pressable>
  );
}

const useStyles = makeStyles(({ space }) => ({
  failure: { alignItems: 'center', gap: space.xs, padding: space.sm },
  centred: { textAlign: 'center' },
}));
