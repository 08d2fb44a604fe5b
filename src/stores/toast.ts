import { create } from 'zustand';

import { getErrorMessage } from '@/services/errorMessage';

interface Toast {
  message: string;
  isError: boolean;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message, isError: false } });
}

export function showErrorToast(message: string): void {
  useToastStore.setState({ toast: { message, isError: true } });
}

/** Shows the generic message for `error`. Fits `onError` and `catch`. */
export function showToastForError(error: unknown): void {
  showErrorToast(getErrorMessage(error));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
