import type { SeedContext } from './context';
import { writeRecords } from './writeRecords';

/** Writes `records` at their first version, published unless they hold `active: false`. */
export function writeNewContent(
  context: SeedContext,
  collectionName: string,
  records: readonly { id: string }[],
): Promise<void> {
  const metadata = { active: true, updatedAt: context.now, editVersion: 1 };
  return writeRecords(
    context,
    collectionName,
    records.map((record) => ({ ...metadata, ...record })),
  );
}
