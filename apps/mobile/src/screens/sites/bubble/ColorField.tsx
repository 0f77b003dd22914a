import { hexColorOf } from '@live-chat/protocol/bubble-theme';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Field } from '../../../components/Field';
import { VERBATIM } from '../../../components/FormField';
import { useStrings } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { BUBBLE_SWATCHES } from '../../../theme/palette';

interface Props {
  text: string;
  onChange: (text: string) => void;
}

/** Any colour can be typed, and a few can be tapped. */
export function ColorField({ text, onChange }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const chosen = hexColorOf(text);
  return (
    <View style={styles.frame}>
      <Field
        {...VERBATIM}
        label={t('sites.bubble.color')}
        error={chosen === null ? t('sites.bubble.colorInvalid') : undefined}
        value={text}
        onChangeText={onChange}
      />
      <View role="radiogroup" aria-label={t('sites.bubble.suggestions')} style={styles.swatches}>
        {BUBBLE_SWATCHES.map(({ name, color }) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={t(`sites.bubble.colors.${name}`)}
            aria-checked={color === chosen}
            onPress={() => onChange(color)}
            style={({ pressed }) => [styles.ring, (pressed || color === chosen) && styles.chosen]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  frame: { gap: space.sm },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  ring: {
    width: size.touch,
    height: size.touch,
    padding: space.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.lg,
  },
  chosen: { borderColor: colors.text },
  swatch: { flex: 1, borderWidth: 1, borderColor: colors.outline, borderRadius: radius.lg },
}));
