import type { Attachment } from '@live-chat/protocol';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { InlineError } from '../components/InlineError';
import { Text } from '../components/Text';
import { useStrings } from '../i18n';
import { makeStyles } from '../theme';
import { useDownload } from './useDownload';
import { usePicture } from './usePicture';

interface Props {
  attachment: Attachment;
  onClose: () => void;
}

export function PictureViewer({ attachment, onClose }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const picture = usePicture(attachment.key);
  const download = useDownload(attachment);
  const { name } = attachment;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={name}
      onRequestClose={onClose}
    >
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.header}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <Text weight="medium" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
            {name}
          </Text>
          <IconButton
            icon="download"
            label={t('attachments.download', { name })}
            onPress={() => download.mutate()}
          />
        </View>
        <View style={styles.problems}>
          <InlineError error={download.error} />
          {picture.hasFailed && (
            <InlineError error={t('attachments.notLoaded')} onRetry={picture.retry} />
          )}
        </View>
        <ScrollView maximumZoomScale={4} contentContainerStyle={styles.fill}>
          <Image
            {...picture.imageProps}
            accessibilityLabel={name}
            contentFit="contain"
            style={styles.fill}
          />
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  name: { flex: 1, textAlign: 'center' },
  problems: { paddingHorizontal: space.lg },
  fill: { flex: 1 },
}));
