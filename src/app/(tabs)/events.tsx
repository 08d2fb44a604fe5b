import type { ReactNode } from 'react';

import { TabScreen } from '@/components/app/TabScreen';
import { Agenda } from '@/components/events/Agenda';
import { translate } from '@/locales/translate';

export default function EventsTab(): ReactNode {
  return (
    <TabScreen title={translate('common.tabs.events')}>
      <Agenda />
    </TabScreen>
  );
}
