import tinycolor from 'tinycolor2';
import { z } from 'zod';
import type { BubbleStyle } from './bubble-styles';

/** A background, and a text colour that reads on it. */
const paintSchema = z.object({ fill: z.string(), text: z.string() });
type Paint = z.infer<typeof paintSchema>;

/** Lengths are in pixels. Nothing here is particular to CSS, so the app's preview can use it too. */
const bubbleThemeSchema = z.object({
  scheme: z.enum(['light', 'dark']),
  panel: paintSchema,
  header: paintSchema,
  /** The launcher and the send button. */
  accent: paintSchema,
  visitorMessage: paintSchema,
  teamMessage: paintSchema,
  /** These three read on the panel and on the team's messages. */
  mutedText: z.string(),
  linkText: z.string(),
  errorText: z.string(),
  /** Dividers, fields and cards. */
  border: z.object({ width: z.number(), color: z.string() }),
  /** Whether messages and buttons have the border too. */
  outlined: z.boolean(),
  radius: z.object({ panel: z.number(), message: z.number(), control: z.number() }),
  shadow: z.object({ x: z.number(), y: z.number(), blur: z.number(), color: z.string() }),
});
export type BubbleTheme = z.infer<typeof bubbleThemeSchema>;

/** The server works out the theme, so that the bubble ships no colour library. */
export const bubbleConfigSchema = z.object({
  siteName: z.string(),
  welcomeMessage: z.string(),
  theme: bubbleThemeSchema,
});
export type BubbleConfig = z.infer<typeof bubbleConfigSchema>;

const WHITE = '#ffffff';
const BLACK = '#000000';
const INK = '#16161a';
const TEXT_CONTRAST = 4.5;
const SHAPE_CONTRAST = 3;

const mix = (base: string, added: string, percent: number): string =>
  tinycolor.mix(base, added, percent).toHexString();

/** The colour, moved towards black or white just far enough to stand out on the background. */
function standingOut(color: string, background: string, contrast = TEXT_CONTRAST): string {
  const extreme = tinycolor.mostReadable(background, [BLACK, WHITE]).toHexString();
  for (let percent = 0; percent < 100; percent += 4) {
    const candidate = mix(color, extreme, percent);
    if (tinycolor.readability(candidate, background) >= contrast) return candidate;
  }
  return extreme;
}

function paint(fill: string): Paint {
  const takesWhite = tinycolor.readability(WHITE, fill) >= TEXT_CONTRAST;
  return { fill, text: takesWhite ? WHITE : standingOut(INK, fill) };
}

type StyleValues = Omit<BubbleTheme, 'mutedText' | 'linkText' | 'errorText'>;

const STYLES: Record<BubbleStyle, (color: string) => StyleValues> = {
  neo: (color) => ({
    scheme: 'light',
    panel: paint(WHITE),
    header: paint(color),
    accent: paint(color),
    visitorMessage: paint(color),
    teamMessage: paint(WHITE),
    border: { width: 2, color: INK },
    outlined: true,
    radius: { panel: 8, message: 6, control: 6 },
    shadow: { x: 5, y: 5, blur: 0, color: INK },
  }),
  soft: (color) => ({
    scheme: 'light',
    panel: paint(mix(WHITE, color, 3)),
    header: paint(mix(WHITE, color, 18)),
    accent: paint(color),
    visitorMessage: paint(color),
    teamMessage: paint(mix(WHITE, color, 13)),
    border: { width: 1, color: mix('#f0f0f2', color, 18) },
    outlined: false,
    radius: { panel: 28, message: 20, control: 28 },
    shadow: { x: 0, y: 12, blur: 44, color: 'rgba(22, 22, 26, 0.2)' },
  }),
  minimal: (color) => ({
    scheme: 'light',
    panel: paint(WHITE),
    header: paint(WHITE),
    accent: paint(color),
    visitorMessage: paint(INK),
    teamMessage: paint('#f3f3f4'),
    border: { width: 1, color: '#dedee2' },
    outlined: false,
    radius: { panel: 12, message: 12, control: 12 },
    shadow: { x: 0, y: 0, blur: 0, color: 'transparent' },
  }),
  night: (color) => {
    const panel = { fill: '#131316', text: '#f2f2f4' };
    const accent = paint(standingOut(color, panel.fill, SHAPE_CONTRAST));
    return {
      scheme: 'dark',
      panel,
      header: { ...panel, fill: '#1c1c21' },
      accent,
      visitorMessage: accent,
      teamMessage: { ...panel, fill: '#27272d' },
      border: { width: 1, color: '#34343c' },
      outlined: false,
      radius: { panel: 18, message: 16, control: 22 },
      shadow: { x: 0, y: 10, blur: 36, color: 'rgba(0, 0, 0, 0.4)' },
    };
  },
};

/** "teal", "f80" or "rgb(0, 128, 128)" as a site stores it, or null if the text is no colour. */
export function hexColorOf(text: string): string | null {
  const color = tinycolor(text);
  return color.isValid() && color.getAlpha() === 1 ? color.toHexString().toUpperCase() : null;
}

/** Every text in the result has a contrast of at least 4.5:1, whatever the owner's colour. */
export function bubbleTheme(style: BubbleStyle, color: string): BubbleTheme {
  const values = STYLES[style](tinycolor(color).toHexString());
  // Of the two backgrounds, the team's messages are the nearer to the text.
  const readable = (text: string): string => standingOut(text, values.teamMessage.fill);
  return {
    ...values,
    mutedText: readable(mix(values.panel.text, values.panel.fill, 36)),
    linkText: readable(style === 'neo' || style === 'minimal' ? INK : color),
    errorText: readable('#c62f21'),
  };
}
