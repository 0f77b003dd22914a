import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  /** A note on the right. */
  children?: ReactNode;
}

/** One line of a list from which one is chosen. */
export function ChoiceRow({ label, isChosen, onPress, children }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
    >
      <View style={styles.tick}>{isChosen && <Icon name="check" color={colors.text} />}</View>
      <Text weight={isChosen ? 'semibold' : 'regular'} style={styles.label}>
        {label}
      </Text>
      {children}
    </Pressable>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  choice: { minHeight: size.control, flexDirection: 'row', alignItems: 'center', gap: space.md },
  tick: { width: space.xl },
  label: { flex: 1 },
  pressed: { opacity: 0.6 },
}));
