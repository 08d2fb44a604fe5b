import { articles } from '../../content/articles';
import type { SeedContext } from './context';
import { writeRecords } from './writeRecords';

export async function seedArticles(context: SeedContext): Promise<string> {
  const records = articles.map((article) => ({
    ...article,
    active: true,
    updatedAt: context.now,
    editVersion: 1,
  }));
  await writeRecords(context, 'infoArticles', records);
  return `${records.length} articles`;
}
