import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme, type Theme } from '../theme';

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
  const { typeScale, colors, fonts } = useTheme();
  return (
    <NativeText
      style={[
        typeScale[variant],
        { color: colors[TONE_COLORS[tone]] },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...props}
    />
  );
}
