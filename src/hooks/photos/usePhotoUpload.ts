import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { type PhotoSubject, uploadPhotoContract } from '@domain/photos/uploadPhotoContract';

import { translate } from '@/locales/translate';
import { getErrorCode, getRefusalReason, isConnectionError } from '@/services/backend/backendErrors';
import { callFunction } from '@/services/backend/callFunction';
import { getErrorMessage } from '@/services/errorMessage';
import { type PhotoSource, pickPhoto, recoverPhotoUri } from '@/services/photos/pickPhoto';
import { resizePhoto } from '@/services/photos/resizePhoto';
import { showErrorToast, showToastForError } from '@/stores/toast';

import { useServices } from '../app/useServices';

const UPLOAD_TIMEOUT_MS = 60_000;

/** The callable SDK reports no byte counts, so progress is the current step. */
export interface PhotoProgress {
  step: 'resizing' | 'uploading';
  previewUri: string;
}

export interface PhotoUpload {
  /** Null unless a chosen photo is being processed. */
  progress: PhotoProgress | null;
  isCameraDenied: boolean;
  startUpload: (source: PhotoSource) => void;
  /** Sends the same photo again. Null unless the last upload failed for lack of a connection. */
  retryUpload: (() => void) | null;
}

function showUploadError(error: unknown): void {
  const isLocalError = getErrorCode(error) === null && !isConnectionError(error);
  const isImageError = isLocalError || getRefusalReason(error) === 'invalidImage';
  showErrorToast(isImageError ? translate('dogs.photo.invalid') : getErrorMessage(error));
}

/** Picks, resizes and uploads a photo. The photo expires unless a record is saved with its path. */
export function usePhotoUpload(subject: PhotoSubject, onUploaded: (photoPath: string) => void): PhotoUpload {
  const { backend } = useServices();
  const [step, setStep] = useState<PhotoProgress['step']>('resizing');

  const {
    mutate: upload,
    isPending,
    error,
    variables: uri,
  } = useMutation({
    mutationFn: async (photoUri: string) => {
      setStep('resizing');
      const jpegBase64 = await resizePhoto(photoUri);
      setStep('uploading');
      return callFunction(backend, uploadPhotoContract, { subject, jpegBase64 }, UPLOAD_TIMEOUT_MS);
    },
    onSuccess: ({ photoPath }) => onUploaded(photoPath),
    onError: showUploadError,
  });

  const selection = useMutation({
    mutationFn: (source: PhotoSource) => pickPhoto(source, subject === 'dog'),
    onSuccess: (photo) => {
      if (typeof photo !== 'string') {
        upload(photo.uri);
      }
    },
    onError: showUploadError,
  });

  useEffect(() => {
    recoverPhotoUri().then((photoUri) => photoUri !== undefined && upload(photoUri), showToastForError);
  }, [upload]);

  return {
    progress: isPending ? { step, previewUri: uri } : null,
    isCameraDenied: selection.data === 'cameraDenied',
    startUpload: selection.mutate,
    retryUpload: uri !== undefined && isConnectionError(error) ? () => upload(uri) : null,
  };
}
