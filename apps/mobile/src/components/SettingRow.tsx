import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { makeStyles } from '../theme';
import { Text } from './Text';

interface Props {
  label: string;
  /** One grey line under the label. */
  detail?: string;
  /** Makes the whole row a button. */
  onPress?: () => void;
  disabled?: boolean;
  /** The control on the right. */
  children?: ReactNode;
}

export function SettingRow({ label, detail, onPress, disabled, children }: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.words}>
        <Text tone={disabled ? 'faint' : 'primary'}>{label}</Text>
        {detail !== undefined && (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  row: { minHeight: size.control, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, paddingVertical: space.xs },
  pressed: { opacity: 0.6 },
}));
