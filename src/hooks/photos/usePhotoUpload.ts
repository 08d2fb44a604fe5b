import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { type PhotoSubject, uploadPhotoContract } from '@domain/photos/uploadPhotoContract';

import { translate } from '@/locales/translate';
import { getErrorCode, getRefusalReason } from '@/services/backend/backendErrors';
import { callFunction } from '@/services/backend/callFunction';
import { getErrorMessage } from '@/services/errorMessage';
import { type PhotoSource, pickPhoto } from '@/services/photos/pickPhoto';
import { resizePhoto } from '@/services/photos/resizePhoto';
import { showErrorToast } from '@/stores/toast';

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
}

function showUploadError(error: unknown): void {
  const isImageError = getErrorCode(error) === null || getRefusalReason(error) === 'invalidImage';
  showErrorToast(isImageError ? translate('dogs.photo.invalid') : getErrorMessage(error));
}

/** Picks, resizes and uploads a photo. The photo expires unless a record is saved with its path. */
export function usePhotoUpload(subject: PhotoSubject, onUploaded: (photoPath: string) => void): PhotoUpload {
  const { backend } = useServices();
  const [progress, setProgress] = useState<PhotoProgress | null>(null);

  async function uploadPhoto(
    source: PhotoSource,
  ): Promise<{ photoPath: string } | 'cancelled' | 'cameraDenied'> {
    const photo = await pickPhoto(source, subject === 'dog');
    if (typeof photo === 'string') {
      return photo;
    }
    setProgress({ step: 'resizing', previewUri: photo.uri });
    const jpegBase64 = await resizePhoto(photo);
    setProgress({ step: 'uploading', previewUri: photo.uri });
    return callFunction(backend, uploadPhotoContract, { subject, jpegBase64 }, UPLOAD_TIMEOUT_MS);
  }

  const { mutate, data } = useMutation({
    mutationFn: uploadPhoto,
    onSuccess: (result) => {
      if (typeof result !== 'string') {
        onUploaded(result.photoPath);
      }
    },
    onError: showUploadError,
    onSettled: () => setProgress(null),
  });

  return { progress, isCameraDenied: data === 'cameraDenied', startUpload: mutate };
}
