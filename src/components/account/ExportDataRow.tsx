import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { exportAccountDataContract } from '@domain/accounts/accountContracts';

import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/app/useServices';
import { useSinglePress } from '@/hooks/app/useSinglePress';
import { translate } from '@/locales/translate';
import { callFunction } from '@/services/backend/callFunction';
import { showToastForError } from '@/stores/toast';

export function ExportDataRow(): ReactNode {
  const { backend, shareFile } = useServices();
  const { mutate: exportData, isPending } = useMutation({
    async mutationFn() {
      const accountData = await callFunction(backend, exportAccountDataContract, {});
      await shareFile({
        fileName: translate('account.export.fileName'),
        mimeType: 'application/json',
        content: JSON.stringify(accountData, null, 2),
      });
    },
    onError: showToastForError,
  });
  const exportOnce = useSinglePress(exportData);

  return (
    <ListRow
      icon="download-outline"
      title={translate('account.export.title')}
      trailing={isPending ? <ActivityIndicator aria-label={translate('common.loading')} size={18} /> : null}
      onPress={isPending ? undefined : exportOnce}
    />
  );
}
