import type { ReactNode } from 'react';

import { TabScreen } from '@/components/app/TabScreen';
import { InfoBox } from '@/components/info/InfoBox';
import { translate } from '@/locales/translate';

export default function InfoTab(): ReactNode {
  return (
    <TabScreen title={translate('common.tabs.info')}>
      <InfoBox />
    </TabScreen>
  );
}
