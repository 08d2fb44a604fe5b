import { searchAddressContract } from '../../../domain/search/searchAddressContract';
import { streetEntrySchema } from '../../../domain/search/street';
import { allowAnyone, defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import type { AddressSearch } from './addressSearch';

let addressSearch: Promise<AddressSearch> | undefined;

async function loadAddressSearch(): Promise<AddressSearch> {
  const { createAddressSearch } = await import('./addressSearch');
  const { default: streets } = await import('../../data/streets.json');
  return createAddressSearch(firestore, streetEntrySchema.array().parse(streets));
}

export const searchAddress = defineCallable({
  contract: searchAddressContract,
  authorize: allowAnyone,
  handle: async ({ query }) => {
    addressSearch ??= loadAddressSearch();
    const search = await addressSearch;
    return { results: await search(query, Date.now()) };
  },
});
