import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/useIsWide';
import { useStrings } from '../i18n';
import { makeStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** At the bottom of a phone, at the side of a wide window. Its content scrolls. */
export function Sheet({ visible, title, onClose, children }: Props): ReactElement | null {
  const t = useStrings();
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <View
          style={[
            styles.panel,
            isWide ? [styles.side, { paddingTop: insets.top }] : styles.bottom,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: { zIndex: 1, backgroundColor: colors.canvas },
  bottom: { maxHeight: '85%', borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  side: { flex: 1, width: size.form, alignSelf: 'flex-end' },
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
  },
  title: { flex: 1, paddingVertical: space.sm },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
}));
