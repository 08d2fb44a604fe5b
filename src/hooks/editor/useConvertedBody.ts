import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BodyFormat } from '@domain/editor/contentKinds';
import { convertArticleBodyContract } from '@domain/editor/editorContracts';

import { callFunction } from '@/services/backend/callFunction';

import { useServices } from '../app/useServices';
import { getEditorQueryKey } from './editorQueries';

/** Returns `body` in `targetFormat`, and the previous result while a changed `body` is converted. */
export function useConvertedBody(body: string, targetFormat: BodyFormat): UseQueryResult<string> {
  const { backend } = useServices();

  async function convertBody(): Promise<string> {
    if (body.trim() === '') {
      return '';
    }
    return (await callFunction(backend, convertArticleBodyContract, { body, targetFormat })).body;
  }

  return useQuery({
    queryKey: getEditorQueryKey('convertedBody', targetFormat, body),
    queryFn: convertBody,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}
