import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Text, type Tone } from '../../../components/Text';
import { makeStyles } from '../../../theme';

interface Props {
  label: string;
  tone: Tone;
  onPress: () => void;
}

/** An underlined word in a caption. It takes up one line, and a thumb's height of touch. */
export function CaptionAction({ label, tone, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Text variant="caption" tone={tone}>
        {'· '}
        <Text variant="caption" tone={tone} style={styles.word}>
          {label}
        </Text>
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles(({ size, typeScale }) => {
  const reach = (size.touch - typeScale.caption.lineHeight) / 2;
  return {
    target: { minWidth: size.touch, paddingVertical: reach, marginVertical: -reach },
    word: { textDecorationLine: 'underline' },
    pressed: { opacity: 0.6 },
  };
});
