import type { ReactNode } from 'react';

import { openUrl } from '@/hooks/app/openUrl';
import { translate } from '@/locales/translate';

import { FactLine } from './FactLine';

export function SourceLink({ url }: { url: string }): ReactNode {
  const site = new URL(url).hostname.replace(/^www\./, '');
  return (
    <FactLine icon="link-outline" text={translate('common.source', { site })} onPress={() => openUrl(url)} />
  );
}
