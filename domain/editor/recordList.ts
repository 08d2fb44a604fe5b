import type { ContentMetadata } from '../records/fields';
import { normalizeText } from '../search/normalizeText';

/** The two lists are fetched separately, so a record can be in both. Its higher `editVersion` wins. */
export function mergeRecordLists<Content extends ContentMetadata>(
  publishedRecords: readonly Content[],
  unpublishedRecords: readonly Content[],
): Content[] {
  const recordsById = new Map(publishedRecords.map((record) => [record.id, record]));
  for (const record of unpublishedRecords) {
    if (record.editVersion > (recordsById.get(record.id)?.editVersion ?? -1)) {
      recordsById.set(record.id, record);
    }
  }
  return [...recordsById.values()];
}

/**
 * Returns a function that lists the records whose text contains every word of a query.
 * Results follow `compareRecords`, then the alphabetical order of their text.
 */
export function createRecordSearch<Content>(
  records: readonly Content[],
  getText: (record: Content) => string,
  compareRecords: (left: Content, right: Content) => number = () => 0,
): (query: string) => Content[] {
  const entries = records
    .map((record) => ({ record, text: normalizeText(getText(record)) }))
    .sort((left, right) => compareRecords(left.record, right.record) || (left.text < right.text ? -1 : 1));

  return (query) => {
    const words = normalizeText(query).split(' ');
    return entries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ record }) => record);
  };
}
