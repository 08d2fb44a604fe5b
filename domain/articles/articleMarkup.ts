/** The only markup that the server stores and the app renders. */
export const ARTICLE_TAGS = ['h2', 'h3', 'p', 'br', 'strong', 'em', 'ul', 'ol', 'li', 'a'];
export const ARTICLE_LINK_SCHEMES = ['https', 'http', 'tel', 'mailto'];

export function isAllowedLink(href: string): boolean {
  return ARTICLE_LINK_SCHEMES.some((scheme) => href.toLowerCase().startsWith(`${scheme}:`));
}
