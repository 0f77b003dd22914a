import Markdown, { MarkdownIt, type RenderRules } from '@ronradtke/react-native-markdown-display';
import type Parser from 'markdown-it';
import { memo, useMemo, type ComponentProps } from 'react';
import { Text } from 'react-native';
import { useTheme, type Theme } from '../../../theme';
import { WebLink } from '../WebLink';

type Style = ComponentProps<typeof Markdown>['style'];

const parser: Parser = new MarkdownIt({ linkify: true });

const link: RenderRules['link'] = (node, children) => (
  <WebLink key={node.key} url={String(node.attributes.href)}>
    {children}
  </WebLink>
);

const rules: RenderRules = {
  link,
  blocklink: link,
  // A picture would call out to any address that a visitor could talk the model into writing.
  image: () => null,
  textgroup: (node, children) => (
    <Text key={node.key} selectable>
      {children}
    </Text>
  ),
};

export const MarkdownText = memo(function MarkdownText({ text }: { text: string }) {
  const theme = useTheme();
  const style = useMemo(() => styleFor(theme), [theme]);
  return (
    <Markdown markdownit={parser} rules={rules} style={style}>
      {text}
    </Markdown>
  );
});

function styleFor({ colors, fonts, radius, space, typeScale }: Theme): Style {
  const strong = { fontFamily: fonts.semibold, fontWeight: 'normal' } as const;
  const heading = { ...strong, fontSize: typeScale.body.fontSize };
  const boxed = { backgroundColor: colors.panel, borderColor: colors.border };
  const code = { ...typeScale.code, ...boxed, borderRadius: radius.xs };
  return {
    body: { ...typeScale.body, fontFamily: fonts.light, color: colors.text, gap: space.sm },
    paragraph: { marginTop: 0, marginBottom: 0, flexDirection: 'column', alignItems: 'stretch' },
    ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
    strong,
    link: { marginBottom: 0 },
    code_inline: { ...code, padding: space.xxs },
    code_block: code,
    fence: code,
    blockquote: { ...boxed, marginLeft: 0, paddingHorizontal: space.md },
    hr: { backgroundColor: colors.border },
    table: { borderColor: colors.border },
    tr: { borderColor: colors.border },
  };
}
