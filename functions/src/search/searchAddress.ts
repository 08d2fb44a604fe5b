import { searchAddressContract } from '../../../domain/search/searchAddressContract';
import { streetEntrySchema } from '../../../domain/search/street';
import streets from '../../data/streets.json';
import { allowAnyone, defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { type AddressSearch, createAddressSearch } from './addressSearch';

// Built by the first query, so that a deployment, which loads every function, does not build it.
let search: AddressSearch | undefined;

export const searchAddress = defineCallable({
  contract: searchAddressContract,
  authorize: allowAnyone,
  handle: async ({ query }) => {
    search ??= createAddressSearch(firestore, streetEntrySchema.array().parse(streets));
    return { results: await search(query, Date.now()) };
  },
});
