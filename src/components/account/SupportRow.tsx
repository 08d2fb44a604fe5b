import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { openUrl } from '@/hooks/app/openUrl';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';

export function SupportRow(): ReactNode {
  const { contactEmail: email } = useServices();
  return (
    <ListRow
      icon="mail-outline"
      title={translate('account.contact.title')}
      subtitle={email}
      onPress={() => openUrl(`mailto:${email}`, translate('account.contact.failure', { email }))}
    />
  );
}
