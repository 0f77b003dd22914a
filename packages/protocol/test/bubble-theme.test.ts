import fc from 'fast-check';
import tinycolor from 'tinycolor2';
import { describe, expect, it } from 'vitest';
import { BUBBLE_STYLES } from '../src/bubble-styles';
import { bubbleTheme } from '../src/bubble-theme';

const anyColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

describe('bubbleTheme', () => {
  it.each(BUBBLE_STYLES)('keeps all text in %s at 4.5:1 on any colour', (style) => {
    const isReadable = fc.property(anyColor, (color) => {
      const theme = bubbleTheme(style, color);
      const { panel, header, accent, visitorMessage, teamMessage } = theme;
      const looseTexts = [theme.mutedText, theme.linkText, theme.errorText].flatMap((text) => [
        { ...panel, text },
        { ...teamMessage, text },
      ]);
      const paints = [panel, header, accent, visitorMessage, teamMessage, ...looseTexts];
      for (const { fill, text } of paints) {
        expect(tinycolor.readability(fill, text)).toBeGreaterThanOrEqual(4.5);
      }
    });
    fc.assert(isReadable, { numRuns: 500, examples: [['#000000'], ['#ffffff'], ['#777777']] });
  });

  it.each(BUBBLE_STYLES)("gives the launcher of %s the owner's colour", (style) => {
    expect(bubbleTheme(style, '#EFA04E').accent.fill).toBe('#efa04e');
  });

  it('lifts a colour that would vanish in Night', () => {
    const { accent, panel } = bubbleTheme('night', '#000000');
    expect(tinycolor.readability(accent.fill, panel.fill)).toBeGreaterThanOrEqual(3);
  });
});
