import type { Query } from 'firebase-admin/firestore';

export async function deleteQueryResults(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await Promise.all(docs.map((snapshot) => snapshot.ref.delete()));
}
