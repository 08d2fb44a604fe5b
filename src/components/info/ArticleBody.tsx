import RenderHTML, { type Element, isDomElement, type Node, type RenderHTMLProps } from '@native-html/render';
import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { ARTICLE_TAGS, isAllowedLink } from '@domain/articles/articleMarkup';

import { openUrl } from '@/hooks/app/openUrl';
import { colors, fonts, MAX_FONT_SCALE, spacing, tones, typography } from '@/theme/theme';

const LIST_STYLE = { marginTop: 0, marginBottom: spacing.sm, paddingLeft: spacing.xl };

// Each weight of Inter is its own font family, so the default bold weight must not be added to it.
const SEMIBOLD = { fontFamily: fonts.semibold, fontWeight: 'normal' } as const;

function isForbiddenNode(node: Node): boolean {
  return isDomElement(node) && !ARTICLE_TAGS.includes(node.name);
}

/** Keeps only the `href` of an allowed link. Any other link becomes plain text. */
function removeForbiddenAttributes(element: Element): void {
  const { href = '' } = element.attribs;
  const isLink = element.name === 'a' && isAllowedLink(href);
  element.attribs = isLink ? { href } : {};
  if (element.name === 'a' && !isLink) {
    element.name = 'span';
  }
}

const RENDERER_PROPS: Omit<RenderHTMLProps, 'source'> = {
  ignoreDomNode: isForbiddenNode,
  domVisitors: { onElement: removeForbiddenAttributes },
  systemFonts: Object.values(fonts),
  defaultTextProps: { maxFontSizeMultiplier: MAX_FONT_SCALE },
  baseStyle: { ...typography.bodyLarge, lineHeight: 26, color: colors.text },
  tagsStyles: {
    h2: { ...typography.heading, ...SEMIBOLD, marginTop: spacing.md, marginBottom: spacing.sm },
    h3: { ...typography.headline, ...SEMIBOLD, marginTop: spacing.sm, marginBottom: spacing.xs },
    p: { marginTop: 0, marginBottom: spacing.md },
    ul: LIST_STYLE,
    ol: LIST_STYLE,
    li: { marginBottom: spacing.sm, paddingLeft: spacing.xs },
    strong: SEMIBOLD,
    a: { ...SEMIBOLD, color: tones.blue.strong, textDecorationColor: tones.blue.strong },
  },
  renderersProps: { a: { onPress: (_event, href) => openUrl(href) } },
};

/** Renders article markup and nothing else, whether or not the server has sanitised `html`. */
export function ArticleBody({ html }: { html: string }): ReactNode {
  const { width } = useWindowDimensions();
  const source = useMemo(() => ({ html }), [html]);
  return <RenderHTML {...RENDERER_PROPS} source={source} contentWidth={width} />;
}
