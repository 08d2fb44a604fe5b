import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type ImportOptions,
  type ImportPreview,
  previewImportContract,
} from '@domain/import/importContracts';
import type { ContentImportKind } from '@domain/import/importFields';

import { callFunction } from '@/services/backend/callFunction';

import { useServices } from '../app/useServices';
import { getEditorQueryKey } from '../editor/editorQueries';
import type { ImportFile } from './useImportFile';

/** Covers the upload of 5 MB on a mobile network, then the function's own timeout. */
const PREVIEW_TIMEOUT_MS = 240_000;

/** Each request uploads the file, so a preview is never refetched in the background. */
export function useImportPreview(
  kind: ContentImportKind,
  { id, fileBase64 }: ImportFile,
  options: ImportOptions,
): UseQueryResult<ImportPreview> {
  const { backend } = useServices();
  // The callable protocol encodes undefined as null, which the contract rejects.
  const definedOptions = Object.fromEntries(
    Object.entries(options).filter(([, value]) => value !== undefined),
  );
  return useQuery({
    queryKey: getEditorQueryKey('importPreview', kind, id, options),
    queryFn: () =>
      callFunction(
        backend,
        previewImportContract,
        { ...definedOptions, kind, fileBase64 },
        PREVIEW_TIMEOUT_MS,
      ),
    staleTime: Infinity,
    gcTime: 0,
  });
}
