import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { makeStyles } from '../theme';
import { SettingRow } from './SettingRow';

interface Props {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ label, detail, isOn, onChange, disabled }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <SettingRow label={label} detail={detail} disabled={disabled}>
        <View style={[styles.track, isOn && styles.on, disabled && styles.pressed]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      </SettingRow>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  track: { width: 50, padding: space.xs, borderRadius: radius.lg, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.md, backgroundColor: colors.canvas },
  thumbOn: { backgroundColor: colors.onAccent },
  pressed: { opacity: 0.6 },
}));
