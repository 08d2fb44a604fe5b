import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import { translate } from '@/locales/translate';

export function PendingSyncTag(): ReactNode {
  return <Tag icon="cloud-upload-outline" label={translate('sync.willSync')} />;
}
