import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { SettingRow } from './SettingRow';

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onChange: (checked: boolean) => void;
}

/** A row that is one of several which may be ticked. */
export function CheckRow({ checked, disabled, onChange, ...words }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={({ pressed }) => (pressed || disabled) && styles.dimmed}
    >
      <SettingRow {...words}>
        <View style={[styles.box, checked && styles.ticked]}>
          {checked && <Icon name="check" size={16} color={colors.onAccent} />}
        </View>
      </SettingRow>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  box: {
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.xs,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
  dimmed: { opacity: 0.6 },
}));
