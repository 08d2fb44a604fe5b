import { saveContentContract } from '../../../domain/editor/saveContentContract';
import { requireEditorId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { saveArticle } from './saveArticle';
import { savePlace } from './savePlace';
import { writeVersionedContent } from './writeVersionedContent';

export const saveContent = defineCallable({
  contract: saveContentContract,
  authorize: requireEditorId,
  handle: async ({ kind, fields, ...target }) => {
    if (kind === 'places') {
      await savePlace(target, fields);
    } else if (kind === 'infoArticles') {
      await saveArticle(target, fields);
    } else {
      await writeVersionedContent(kind, target, fields);
    }
    return {};
  },
});
