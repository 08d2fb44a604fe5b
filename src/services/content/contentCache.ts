import { z } from 'zod';

import type { ContentMetadata } from '@domain/records/fields';

import { defineStoredValue, type StoredValue } from '../storage/storedValue';
import type { ContentSnapshot, ContentSource } from './contentSource';

const FORMAT_VERSION = 1;

/** Android cannot read a stored value above 2 MB, so records are spread over this many values. */
const CHUNK_COUNT = 16;

const cursorSchema = z.object({ seconds: z.number(), nanoseconds: z.number() }).nullable();

function getStoredCursor(collectionName: string): StoredValue<z.infer<typeof cursorSchema>> {
  return defineStoredValue(`content/${collectionName}/cursor`, FORMAT_VERSION, cursorSchema);
}

function getStoredChunks<Content extends ContentMetadata>(
  source: ContentSource<Content>,
): StoredValue<Content[]>[] {
  const chunkSchema = z.array(source.schema);
  return Array.from({ length: CHUNK_COUNT }, (_chunk, index) =>
    defineStoredValue(`content/${source.collectionName}/${index}`, FORMAT_VERSION, chunkSchema),
  );
}

/** A record always belongs to the same chunk, so a partly written cache holds no duplicate. */
function splitIntoChunks<Content extends ContentMetadata>(records: readonly Content[]): Content[][] {
  const chunks = Array.from({ length: CHUNK_COUNT }, (): Content[] => []);
  for (const record of records) {
    let checksum = 0;
    for (let index = 0; index < record.id.length; index += 1) {
      checksum += record.id.charCodeAt(index);
    }
    chunks[checksum % CHUNK_COUNT]?.push(record);
  }
  return chunks;
}

/** When a chunk is unreadable, returns the others with a null cursor, which triggers a full load. */
export async function readContentCache<Content extends ContentMetadata>(
  source: ContentSource<Content>,
): Promise<ContentSnapshot<Content>> {
  const cursor = await getStoredCursor(source.collectionName).read();
  const chunks = await Promise.all(getStoredChunks(source).map((storedChunk) => storedChunk.read()));
  return { records: chunks.flatMap((chunk) => chunk ?? []), cursor: chunks.includes(null) ? null : cursor };
}

/** Writes the cursor last: after an interrupted write, the next refresh fetches the same changes again. */
export async function writeContentCache<Content extends ContentMetadata>(
  source: ContentSource<Content>,
  { records, cursor }: ContentSnapshot<Content>,
): Promise<void> {
  const chunks = splitIntoChunks(records);
  for (const [index, storedChunk] of getStoredChunks(source).entries()) {
    await storedChunk.write(chunks[index] ?? []);
  }
  await getStoredCursor(source.collectionName).write(cursor);
}
