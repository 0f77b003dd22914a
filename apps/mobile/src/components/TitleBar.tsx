import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../i18n';
import { useSidebar } from '../hooks/useSidebar';
import { makeStyles } from '../theme';
import { HeaderBar } from './HeaderBar';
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
  return (
    <HeaderBar>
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
    </HeaderBar>
  );
}

const useStyles = makeStyles(({ size }) => ({
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: size.touch },
}));
