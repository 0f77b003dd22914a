import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../i18n';
import { useSidebar } from '../hooks/useSidebar';
import { makeStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** Puts Back in place of the menu button. */
  onBack?: () => void;
  /** An icon button on the right. */
  action?: ReactNode;
}

export function TitleBar({ title, onBack, action }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const sidebar = useSidebar();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: top }]}>
      {onBack ? (
        <IconButton icon="back" label={t('common.back')} onPress={() => onBack()} />
      ) : (
        <IconButton
          icon="menu"
          label={t('common.menu')}
          aria-expanded={sidebar?.isOpen}
          onPress={sidebar?.toggle}
        />
      )}
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  bar: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: size.touch },
}));
