import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { makeStyles, type Theme } from '../theme';

const TONE_COLORS = {
  primary: 'text',
  secondary: 'secondaryText',
  faint: 'faintText',
  accent: 'accentText',
  error: 'errorText',
  agent: 'agentText',
  onAccent: 'onAccent',
  own: 'ownMessageText',
} satisfies Record<string, keyof Theme['colors']>;

export type Tone = keyof typeof TONE_COLORS;

interface Props extends TextProps {
  variant?: keyof Theme['typeScale'];
  tone?: Tone;
  weight?: keyof Theme['fonts'];
}

export function Text({
  variant = 'body',
  tone = 'primary',
  weight,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <NativeText
      style={[styles[variant], styles[tone], weight && styles[weight], style]}
      {...props}
    />
  );
}

// In style sheets, which the website turns into classes: inline styles cost time on every render.
// Without `minWidth`, a browser lets one long word push its neighbours off the screen.
const useStyles = makeStyles(({ typeScale, colors, fonts }) => ({
  ...styleEach(typeScale, (type) => ({ ...type, minWidth: 0 })),
  ...styleEach(TONE_COLORS, (name) => ({ color: colors[name] })),
  ...styleEach(fonts, (fontFamily) => ({ fontFamily })),
}));

function styleEach<Key extends string, Value>(
  values: Record<Key, Value>,
  styleOf: (value: Value) => TextStyle,
): Record<Key, TextStyle> {
  const styles = Object.entries<Value>(values).map(([key, value]) => [key, styleOf(value)]);
  return Object.fromEntries(styles) as Record<Key, TextStyle>;
}
