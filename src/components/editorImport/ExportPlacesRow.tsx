import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { exportPlacesContract } from '@domain/import/importContracts';

import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/app/useServices';
import { useSinglePress } from '@/hooks/app/useSinglePress';
import { translate } from '@/locales/translate';
import { callFunction } from '@/services/backend/callFunction';
import { showToast, showToastForError } from '@/stores/toast';

export function ExportPlacesRow(): ReactNode {
  const { backend, shareFile } = useServices();

  async function exportPlaces(): Promise<void> {
    const { csv, placeCount } = await callFunction(backend, exportPlacesContract, {});
    if (placeCount === 0) {
      showToast(translate('editorImport.export.empty'));
      return;
    }
    await shareFile({
      fileName: translate('editorImport.export.fileName'),
      mimeType: 'text/csv',
      content: csv,
    });
  }

  const { mutate, isPending } = useMutation({ mutationFn: exportPlaces, onError: showToastForError });
  const exportOnce = useSinglePress(mutate);
  return (
    <ListRow
      icon="download-outline"
      tone="green"
      title={translate('editorImport.export.title')}
      subtitle={translate('editorImport.export.subtitle')}
      trailing={
        isPending ? <ActivityIndicator aria-label={translate('common.loading')} size={18} /> : undefined
      }
      onPress={isPending ? undefined : exportOnce}
    />
  );
}
