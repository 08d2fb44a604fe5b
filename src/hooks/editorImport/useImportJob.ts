import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { applyImportContract } from '@domain/import/importContracts';

import { callFunction } from '@/services/backend/callFunction';
import { playSuccessHaptic } from '@/services/device/haptics';
import { useUser } from '@/stores/session';

import { useServices } from '../app/useServices';
import { getEditorQueryKey, refreshKind } from '../editor/editorQueries';
import {
  addSliceResult,
  CONTENT_KINDS_BY_IMPORT_KIND,
  getStoredJob,
  type ImportJob,
  isJobComplete,
} from './importJob';

interface ImportJobState {
  /** Undefined while the stored job is read, and null when there is none. */
  job: ImportJob | null | undefined;
  isRunning: boolean;
  error: unknown;
  /** Applies the remaining slices. It continues if the screen is left. */
  runJob: (job: ImportJob) => void;
  dismissJob: () => void;
}

/** Stores the progress after each slice, so that the job can resume after a failure or a restart. */
export function useImportJob(): ImportJobState {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const storedJob = getStoredJob(useUser()?.id);
  const queryKey = getEditorQueryKey('importJob');
  const { data } = useQuery({
    queryKey,
    queryFn: () => storedJob.read(),
    staleTime: Infinity,
    structuralSharing: false,
  });

  async function saveJob(job: ImportJob | null): Promise<void> {
    queryClient.setQueryData(queryKey, job);
    // 20,000 problems would exceed the 2 MB that Android reads from one stored value.
    const storageChange =
      job === null || isJobComplete(job)
        ? storedJob.remove()
        : storedJob.write({ ...job, refusals: [], warnings: [] });
    // A full storage must not stop the import: importing the file again also completes it.
    await storageChange.catch((error: unknown) => console.warn('Could not store the import job', error));
  }

  async function applyRemainingSlices(initialJob: ImportJob): Promise<void> {
    let job = initialJob;
    await saveJob(job);
    while (!isJobComplete(job)) {
      const input = { jobId: job.id, sliceIndex: job.appliedSliceCount };
      job = addSliceResult(job, await callFunction(backend, applyImportContract, input));
      await saveJob(job);
    }
  }

  const { mutate, error } = useMutation({
    mutationKey: queryKey,
    mutationFn: applyRemainingSlices,
    onSuccess: () => playSuccessHaptic(),
    onSettled: (_data, _error, { kind }) => refreshKind(CONTENT_KINDS_BY_IMPORT_KIND[kind]),
  });
  const isRunning = useIsMutating({ mutationKey: queryKey }) > 0;

  function runJob(job: ImportJob): void {
    // A second tap can arrive before the render that reports `isRunning`.
    if (queryClient.isMutating({ mutationKey: queryKey }) === 0) {
      mutate(job);
    }
  }

  return { job: data, isRunning, error, runJob, dismissJob: () => void saveJob(null) };
}
