import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useStrings } from '../../../i18n';
import { makeStyles, useTheme } from '../../../theme';

export interface ReplyInputProps extends TextInputProps {
  inputRef: RefObject<TextInput | null>;
  /** Called for Enter in a browser. */
  onSend: () => void;
}

/** What the reply box has in common on a phone and in a browser. */
export function useReplyInputProps(): TextInputProps {
  const t = useStrings();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return {
    multiline: true,
    'aria-label': t('composer.reply'),
    placeholderTextColor: colors.faintText,
    cursorColor: colors.accentText,
    keyboardAppearance: scheme,
    style: styles.input,
  };
}

const useStyles = makeStyles(({ colors, size, space, typeScale }) => ({
  input: {
    ...typeScale.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    maxHeight: 120,
    // Top and bottom by name: iOS gives a multiline box a top padding of its own otherwise.
    paddingTop: (size.touch - typeScale.body.lineHeight) / 2,
    paddingBottom: (size.touch - typeScale.body.lineHeight) / 2,
    paddingLeft: space.lg,
    paddingRight: 0,
    color: colors.text,
    // The pill's ring shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
