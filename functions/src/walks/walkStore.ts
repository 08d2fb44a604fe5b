import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

import { toPlainRecord } from '../../../domain/records/toPlainRecord';
import { type Participant, type Walk, walkSchema } from '../../../domain/walks/walk';
import { firestore } from '../runtime/firebaseAdmin';

interface ParticipantFields {
  participants: Participant[];
  /** Repeats the ids of `participants`, because rules and queries cannot search a list of maps. */
  participantIds: string[];
}

export function getWalkReference(walkId: string): DocumentReference {
  return firestore.collection('walks').doc(walkId);
}

export function getWalksQuery(participantId: string): Query {
  return firestore.collection('walks').where('participantIds', 'array-contains', participantId);
}

export async function readWalk(transaction: Transaction, walkId: string): Promise<Walk | null> {
  const snapshot = await transaction.get(getWalkReference(walkId));
  return snapshot.exists ? walkSchema.parse(toPlainRecord(snapshot)) : null;
}

export function toParticipantFields(participants: Participant[]): ParticipantFields {
  return { participants, participantIds: participants.map(({ userId }) => userId) };
}

export function removeInvitee(transaction: Transaction, walk: Walk, inviteeId: string): void {
  const participants = walk.participants.filter(({ userId }) => userId !== inviteeId);
  transaction.update(getWalkReference(walk.id), { ...toParticipantFields(participants) });
}
