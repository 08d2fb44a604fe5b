import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import type { ContentKind } from '@domain/editor/contentKinds';
import { saveContentContract } from '@domain/editor/saveContentContract';
import type { ContentMetadata } from '@domain/records/fields';

import { translate } from '@/locales/translate';
import { getRefusalReason } from '@/services/backend/backendErrors';
import { callFunction } from '@/services/backend/callFunction';
import { playSuccessHaptic } from '@/services/device/haptics';
import { fetchEditableRecord } from '@/services/editor/editorRecords';
import { showErrorToast, showToast, showToastForError } from '@/stores/toast';

import { goBack } from '../app/goBack';
import { useServices } from '../app/useServices';
import { refreshKind } from './editorQueries';

export type FormValues = Record<string, unknown>;

interface SaveRequest {
  values: FormValues;
  expectedVersion: number | null;
}

interface RecordSave {
  save: (request: SaveRequest) => void;
  isSaving: boolean;
  isSaved: boolean;
  /** The server's record, after a save that was refused because it had changed. */
  conflictingRecord: ContentMetadata | null;
  dismissConflict: () => void;
}

function showSaveError(error: unknown): void {
  const reason = getRefusalReason(error);
  if (reason === 'invalidBody' || reason === 'recordMissing') {
    showErrorToast(translate(`editor.refusals.${reason}`));
  } else {
    showToastForError(error);
  }
}

/** Saves the record `recordId`, or a new one without it, then leaves the screen. */
export function useSaveRecord(kind: ContentKind, recordId: string | undefined): RecordSave {
  const { backend } = useServices();
  const [id] = useState(() => recordId ?? randomUUID());

  async function saveRecord({ values, expectedVersion }: SaveRequest): Promise<ContentMetadata | null> {
    const input = saveContentContract.input.parse({ kind, id, expectedVersion, fields: values });
    try {
      await callFunction(backend, saveContentContract, input);
    } catch (error) {
      const isConflict = getRefusalReason(error) === 'versionConflict';
      const latestRecord = isConflict ? await fetchEditableRecord(backend, kind, id) : null;
      if (latestRecord === null) {
        throw error;
      }
      return latestRecord;
    }
    playSuccessHaptic();
    showToast(translate(input.fields.active ? 'editor.form.savedPublished' : 'editor.form.savedUnpublished'));
    return null;
  }

  const { mutate, data, isPending, reset } = useMutation({
    mutationFn: saveRecord,
    onError: showSaveError,
    // A request whose response is lost has changed the record too.
    onSettled: () => refreshKind(kind),
  });
  const isSaved = data === null;

  // Leaving after the render that reports the save lets the discard guard turn off first.
  useEffect(() => {
    if (isSaved) {
      goBack();
    }
  }, [isSaved]);

  return {
    save: mutate,
    isSaving: isPending,
    isSaved,
    conflictingRecord: data ?? null,
    dismissConflict: reset,
  };
}
