import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useStrings } from '../../i18n';
import { makeStyles } from '../../theme';

interface Props {
  initials: string;
  isOnline: boolean;
}

export function VisitorAvatar({ initials, isOnline }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <Text
        aria-hidden
        variant="small"
        weight="semibold"
        tone="secondary"
        maxFontSizeMultiplier={1.3}
      >
        {initials}
      </Text>
      {isOnline && <View role="img" aria-label={t('inbox.row.online')} style={styles.presence} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  disc: {
    width: size.touch,
    height: size.touch,
    borderRadius: size.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
    // Keeps its edge on a selected row, whose grey is nearly the same.
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  presence: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.canvas,
    backgroundColor: colors.presence,
  },
}));
