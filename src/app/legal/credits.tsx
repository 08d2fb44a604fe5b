import type { ReactNode } from 'react';

import { LegalSection } from '@/components/account/LegalSection';
import { Screen } from '@/components/ui/Screen';
import { translate } from '@/locales/translate';

export default function CreditsScreen(): ReactNode {
  return (
    <Screen title={translate('legal.credits.title')}>
      <LegalSection
        section="credits.openStreetMap"
        icon="earth-outline"
        tone="green"
        sourceUrl="https://www.openstreetmap.org/copyright"
      />
      <LegalSection
        section="credits.sitg"
        icon="business-outline"
        tone="orange"
        sourceUrl="https://sitg.ge.ch"
      />
      <LegalSection
        section="credits.mapbox"
        icon="map-outline"
        tone="blue"
        sourceUrl="https://www.mapbox.com/about/maps"
      />
    </Screen>
  );
}
