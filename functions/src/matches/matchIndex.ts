import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { dogSchema, getDogOwnerId } from '../../../domain/dogs/dog';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { type IndexEntry, toIndexEntries } from '../../../domain/matches/indexEntries';
import { getCoveringGeohashes, getShardId } from '../../../domain/matches/indexShards';
import { parseDocuments } from '../../../domain/records/parseDocuments';
import { firestore } from '../runtime/firebaseAdmin';
import { getOwnerPosition } from './ownerPosition';

/** The document `matchIndexOwners/{ownerId}`: where the owner's entries are, and a copy to detect changes. */
interface IndexedOwner {
  shardId: string;
  entriesJson: string;
}

const shards = firestore.collection('matchIndex');

/** Entries are one JSON string because the SDK decodes it far faster than as many Firestore values. */
function parseEntries(shard: DocumentSnapshot): IndexEntry[] {
  return JSON.parse(String(shard.get('entriesJson') ?? '[]')) as IndexEntry[];
}

export async function readIndexEntries(center: Coordinates, radiusKm: number): Promise<IndexEntry[]> {
  const { docs } = await shards.where('geohash', 'in', getCoveringGeohashes(center, radiusKm)).get();
  return docs.flatMap(parseEntries);
}

/** Returns the owner's current entries and their shard, or null when the owner must be absent from the index. */
async function readCurrentEntries(
  transaction: Transaction,
  ownerId: string,
): Promise<{ shardId: string; entries: IndexEntry[] } | null> {
  const [profile, tombstone] = await transaction.getAll(
    firestore.doc(`users/${ownerId}`),
    firestore.doc(`deletedUsers/${ownerId}`),
  );
  const position = getOwnerPosition(profile);
  if (position === null || tombstone?.exists) {
    return null;
  }
  const { docs } = await transaction.get(firestore.collection('dogs').where('ownerId', '==', ownerId));
  const entries = toIndexEntries(parseDocuments(dogSchema, docs), position);
  return entries.length === 0 ? null : { shardId: getShardId(ownerId, position), entries };
}

function writeShard(transaction: Transaction, shardId: string, entries: IndexEntry[]): void {
  if (entries.length === 0) {
    transaction.delete(shards.doc(shardId));
  } else {
    const [geohash] = shardId.split('-');
    transaction.set(shards.doc(shardId), { geohash, entriesJson: JSON.stringify(entries) });
  }
}

/** Makes the index reflect the owner's stored dogs and position, so repeated or reordered events are harmless. */
export function updateMatchIndex(ownerId: string): Promise<void> {
  const ownerReference = firestore.doc(`matchIndexOwners/${ownerId}`);
  return firestore.runTransaction(async (transaction) => {
    const indexed = (await transaction.get(ownerReference)).data() as IndexedOwner | undefined;
    const current = await readCurrentEntries(transaction, ownerId);
    const next = current && { shardId: current.shardId, entriesJson: JSON.stringify(current.entries) };
    if (indexed?.entriesJson === next?.entriesJson) {
      return;
    }

    const shardIds = [...new Set([indexed?.shardId, current?.shardId])].filter((id) => id !== undefined);
    for (const shard of await transaction.getAll(...shardIds.map((id) => shards.doc(id)))) {
      const otherEntries = parseEntries(shard).filter(([dogId]) => getDogOwnerId(dogId) !== ownerId);
      const ownEntries = current?.shardId === shard.id ? current.entries : [];
      writeShard(transaction, shard.id, [...otherEntries, ...ownEntries]);
    }
    if (next === null) {
      transaction.delete(ownerReference);
    } else {
      transaction.set(ownerReference, next satisfies IndexedOwner);
    }
  });
}
