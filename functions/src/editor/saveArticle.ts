import { type InfoArticleFields, infoArticleFieldsSchema } from '../../../domain/articles/infoArticle';
import type { BodyFormat } from '../../../domain/editor/contentKinds';
import type { EditorRefusalReason } from '../../../domain/editor/editorContracts';
import type { SaveTarget } from '../../../domain/editor/saveContentContract';
import { sanitizeArticleHtml } from '../content/sanitizeArticleHtml';
import { createRefusal } from '../runtime/refusal';
import { renderMarkdown } from './renderMarkdown';
import { writeVersionedContent } from './writeVersionedContent';

export async function saveArticle(
  target: SaveTarget,
  { bodyFormat, ...fields }: InfoArticleFields & { bodyFormat: BodyFormat },
): Promise<void> {
  const body = bodyFormat === 'markdown' ? renderMarkdown(fields.body) : sanitizeArticleHtml(fields.body);
  // The conversion can empty or lengthen a body, and phones skip an article that fails its schema.
  if (!infoArticleFieldsSchema.shape.body.safeParse(body).success) {
    throw createRefusal<EditorRefusalReason>('invalidBody', `body has ${body.length} characters as HTML`);
  }
  await writeVersionedContent('infoArticles', target, { ...fields, body });
}
