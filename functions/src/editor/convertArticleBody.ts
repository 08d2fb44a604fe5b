import { convertArticleBodyContract } from '../../../domain/editor/editorContracts';
import { requireEditorId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';

/** Converts between HTML and Markdown, with libraries that are too large for the app's bundle. */
export const convertArticleBody = defineCallable({
  contract: convertArticleBodyContract,
  authorize: requireEditorId,
  handle: async ({ body, targetFormat }) => {
    if (targetFormat === 'html') {
      const { renderMarkdown } = await import('./renderMarkdown');
      return { body: renderMarkdown(body) };
    }
    const { convertToMarkdown } = await import('./convertToMarkdown');
    return { body: convertToMarkdown(body) };
  },
});
