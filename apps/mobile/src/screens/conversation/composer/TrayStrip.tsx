import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { FileChip } from '../../../attachments/FileChip';
import { IconButton } from '../../../components/IconButton';
import { useStrings } from '../../../i18n';
import { makeStyles, useTheme } from '../../../theme';
import type { TrayFile } from './file-tray';

interface Props {
  files: readonly TrayFile[];
  onRemove: (id: string) => void;
}

export function TrayStrip({ files, onRemove }: Props): ReactElement | null {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  if (files.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.files}
    >
      {files.map((file) => (
        <FileChip key={file.id} file={file} emblem={emblemOf(file)}>
          <View style={styles.remove}>
            <IconButton
              icon="close"
              size={18}
              color={colors.secondaryText}
              label={t('composer.removeFile', { name: file.name })}
              disabled={file.isLeaving}
              onPress={() => onRemove(file.id)}
            />
          </View>
        </FileChip>
      ))}
    </ScrollView>
  );

  function emblemOf({ size, width, uri }: TrayFile): ReactElement | undefined {
    if (size === null) {
      return <ActivityIndicator aria-hidden color={colors.faintText} style={styles.thumbnail} />;
    }
    if (width === undefined) return undefined;
    return <Image source={uri} accessibilityLabel="" cachePolicy="none" style={styles.thumbnail} />;
  }
}

const useStyles = makeStyles(({ radius, space }) => ({
  strip: { flexGrow: 0 },
  files: { gap: space.sm },
  thumbnail: { width: 40, height: 40, marginLeft: -space.xs, borderRadius: radius.sm },
  // The button's own padding stands in for the chip's.
  remove: { margin: -space.sm, marginLeft: -space.md },
}));
