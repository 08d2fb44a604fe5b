import { exportPlacesContract } from '../../../domain/import/importContracts';
import { placeSchema } from '../../../domain/places/place';
import { parseDocuments } from '../../../domain/records/parseDocuments';
import { requireEditorId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { formatPlacesCsv } from './formatPlacesCsv';

export const exportPlaces = defineCallable({
  contract: exportPlacesContract,
  authorize: requireEditorId,
  options: { memory: '512MiB' },
  handle: async () => {
    const snapshot = await firestore.collection('places').where('active', '==', true).get();
    const places = parseDocuments(placeSchema, snapshot.docs);
    return { csv: formatPlacesCsv(places), placeCount: places.length };
  },
});
