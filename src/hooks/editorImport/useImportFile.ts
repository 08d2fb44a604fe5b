import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { MAX_IMPORT_BYTES } from '@domain/import/importContracts';

import { useServices } from '../app/useServices';

export interface ImportFile {
  /** Differs on each pick, since a corrected file keeps its name. */
  id: string;
  fileName: string;
  fileBase64: string;
}

export type FileFailure = 'tooLarge' | 'unreadable';

class FileTooLargeError extends Error {}

interface ImportFileState {
  file: ImportFile | null;
  failure: FileFailure | null;
  isPicking: boolean;
  selectFile: () => void;
  clearFile: () => void;
}

export function useImportFile(): ImportFileState {
  const { pickFile } = useServices();

  async function readPickedFile(): Promise<ImportFile | null> {
    const pickedFile = await pickFile();
    if (pickedFile === null) {
      return null;
    }
    const { fileName, sizeBytes, readBase64 } = pickedFile;
    if (sizeBytes > MAX_IMPORT_BYTES) {
      throw new FileTooLargeError(`sizeBytes must be at most ${MAX_IMPORT_BYTES}, received ${sizeBytes}`);
    }
    return { id: randomUUID(), fileName, fileBase64: await readBase64() };
  }

  const { data, error, isPending, mutate, reset } = useMutation({ mutationFn: readPickedFile, gcTime: 0 });
  return {
    file: data ?? null,
    failure: error && (error instanceof FileTooLargeError ? 'tooLarge' : 'unreadable'),
    isPicking: isPending,
    selectFile: () => mutate(),
    clearFile: reset,
  };
}
