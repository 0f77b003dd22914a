import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useStrings } from '../../../i18n';
import { makeStyles, useTheme } from '../../../theme';

interface Props {
  isReady: boolean;
  onPress: () => void;
}

export function SendButton({ isReady, onPress }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={t('composer.send')}
      disabled={!isReady}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.disc, isReady && styles.inverted]}>
        <Icon name="arrow-up" color={isReady ? colors.ownMessageText : colors.faintText} />
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  target: {
    width: size.touch,
    height: size.touch,
    padding: space.xs + 1,
    borderRadius: size.touch,
  },
  pressed: { opacity: 0.7, transform: [{ scale: 0.92 }] },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: size.touch },
  inverted: { backgroundColor: colors.ownMessage },
}));
