import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { makeStyles } from '../theme';
import { Text } from './Text';

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  values: readonly Value[];
  nameOf: (value: Value) => string;
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** A choice among a few short words, side by side. */
export function Segments<Value extends string | number>({
  label,
  values,
  nameOf,
  chosen,
  onChoose,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {values.map((value) => (
        <Pressable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={({ pressed }) => [
            styles.segment,
            value === chosen && styles.chosen,
            pressed && styles.pressed,
          ]}
        >
          <Text variant="small" weight="medium" tone={value === chosen ? 'own' : 'secondary'}>
            {nameOf(value)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.sm,
    backgroundColor: colors.selected,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
  },
  chosen: { backgroundColor: colors.ownMessage },
  pressed: { opacity: 0.6 },
}));
