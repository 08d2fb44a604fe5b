import { convertArticleBodyContract } from '../../../domain/editor/editorContracts';
import { requireEditorId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { convertToMarkdown } from './convertToMarkdown';
import { renderMarkdown } from './renderMarkdown';

/** Converts between HTML and Markdown, with libraries that are too large for the app's bundle. */
export const convertArticleBody = defineCallable({
  contract: convertArticleBodyContract,
  authorize: requireEditorId,
  handle: ({ body, targetFormat }) => ({
    body: targetFormat === 'html' ? renderMarkdown(body) : convertToMarkdown(body),
  }),
});
