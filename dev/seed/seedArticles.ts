import { articles } from '../../content/articles';
import type { SeedContext } from './context';
import { writeNewContent } from './writeNewContent';

export async function seedArticles(context: SeedContext): Promise<string> {
  await writeNewContent(context, 'infoArticles', articles);
  return `${articles.length} articles`;
}
