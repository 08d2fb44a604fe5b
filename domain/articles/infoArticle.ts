import { z } from 'zod';

import { localeSchema } from '../accounts/userProfile';
import { contentMetadataSchema, instantSchema, phoneSchema, webUrlSchema } from '../records/fields';

export const ARTICLE_SECTIONS = ['emergency', 'import', 'travel', 'laws'] as const;

/** The article that the list of beaches links to. */
export const BEACH_ARTICLE_ID = 'plages-et-baignade';

export const MAX_ARTICLE_BODY_LENGTH = 20_000;

export const infoArticleFieldsSchema = z.object({
  section: z.enum(ARTICLE_SECTIONS),
  title: z.string().trim().min(1).max(120),
  /** One line shown under the title in lists. */
  summary: z.string().trim().max(160),
  /** HTML, sanitised by the server. */
  body: z.string().trim().min(1).max(MAX_ARTICLE_BODY_LENGTH),
  phone: phoneSchema.nullable(),
  order: z.number().int().min(0).max(9999),
  locale: localeSchema,
  sourceUrl: webUrlSchema.nullable(),
  verifiedAt: instantSchema.nullable(),
});

export const infoArticleSchema = infoArticleFieldsSchema.extend(contentMetadataSchema.shape);

export type ArticleSection = (typeof ARTICLE_SECTIONS)[number];
export type InfoArticleFields = z.infer<typeof infoArticleFieldsSchema>;
export type InfoArticle = z.infer<typeof infoArticleSchema>;
