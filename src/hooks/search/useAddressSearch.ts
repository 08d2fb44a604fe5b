import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createPlaceSearch } from '@domain/search/placeSearch';
import {
  MIN_QUERY_LENGTH,
  searchAddressContract,
  type SearchResult,
} from '@domain/search/searchAddressContract';

import { callFunction } from '@/services/backend/callFunction';

import { useDebouncedValue } from '../app/useDebouncedValue';
import { useIsOnline } from '../app/useIsOnline';
import { useServices } from '../app/useServices';
import { usePlaces } from '../places/usePlaces';

const DEBOUNCE_DELAY_MS = 200;
const SEARCH_TIMEOUT_MS = 8000;

interface AddressSearch {
  /** With "offline" and "failed", `results` holds stored places only. */
  status: 'idle' | 'loading' | 'complete' | 'offline' | 'failed';
  results: readonly SearchResult[];
  retry: () => void;
}

export function useAddressSearch(text: string): AddressSearch {
  const { backend } = useServices();
  const { records: places } = usePlaces();
  const isOnline = useIsOnline();
  const query = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  const isSearchable = query.length >= MIN_QUERY_LENGTH;

  const { data, isError, refetch } = useQuery({
    queryKey: ['searchAddress', query],
    queryFn: () => callFunction(backend, searchAddressContract, { query }, SEARCH_TIMEOUT_MS),
    enabled: isSearchable && isOnline,
    placeholderData: keepPreviousData,
  });

  const isServerUnreachable = !isOnline || isError;
  const searchCachedPlaces = useMemo(
    () => (isServerUnreachable ? createPlaceSearch(places) : null),
    [isServerUnreachable, places],
  );
  const cachedResults = useMemo(() => searchCachedPlaces?.(query), [searchCachedPlaces, query]);

  function retry(): void {
    void refetch();
  }

  if (!isSearchable) {
    return { status: 'idle', results: [], retry };
  }
  if (cachedResults !== undefined) {
    return { status: isOnline ? 'failed' : 'offline', results: cachedResults, retry };
  }
  return { status: data === undefined ? 'loading' : 'complete', results: data?.results ?? [], retry };
}
