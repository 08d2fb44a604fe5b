import {
  ARTICLE_SECTIONS,
  type ArticleSection,
  type InfoArticleFields,
} from '../domain/articles/infoArticle';
import type { ArticleDraft } from './articleDraft';
import { emergencyArticles } from './sections/emergency';
import { importArticles } from './sections/import';
import { lawArticles } from './sections/laws';
import { travelArticles } from './sections/travel';

const VERIFIED_AT = Date.parse('2027-01-10T12:00:00+01:00');

/** Leaves room for an editor to insert an article between two others. */
const ORDER_STEP = 10;

const DRAFTS_BY_SECTION: Record<ArticleSection, ArticleDraft[]> = {
  emergency: emergencyArticles,
  import: importArticles,
  travel: travelArticles,
  laws: lawArticles,
};

export const articles: (InfoArticleFields & { id: string })[] = ARTICLE_SECTIONS.flatMap((section) =>
  DRAFTS_BY_SECTION[section].map((draft, index) => ({
    ...draft,
    section,
    body: draft.body.trim(),
    phone: draft.phone ?? null,
    order: (index + 1) * ORDER_STEP,
    locale: 'fr',
    verifiedAt: VERIFIED_AT,
  })),
);
