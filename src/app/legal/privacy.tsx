import type { ReactNode } from 'react';

import { LegalSection } from '@/components/account/LegalSection';
import { SupportRow } from '@/components/account/SupportRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { translate } from '@/locales/translate';

export default function PrivacyScreen(): ReactNode {
  return (
    <Screen title={translate('legal.privacy.title')}>
      <LegalSection section="privacy.position" icon="navigate-outline" tone="blue" />
      <LegalSection section="privacy.account" icon="person-outline" tone="green" />
      <LegalSection section="privacy.dogs" icon="paw-outline" tone="orange" />
      <LegalSection section="privacy.friends" icon="people-outline" tone="purple" />
      <LegalSection section="privacy.contributions" icon="star-outline" tone="orange" />
      <LegalSection section="privacy.device" icon="phone-portrait-outline" />
      <LegalSection section="privacy.providers" icon="server-outline" />
      <LegalSection section="privacy.rights" icon="shield-checkmark-outline" tone="green" />
      <ListGroup>
        <SupportRow />
      </ListGroup>
    </Screen>
  );
}
