import type { ReactNode } from 'react';

import { LegalSection } from '@/components/account/LegalSection';
import { SupportRow } from '@/components/account/SupportRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { translate } from '@/locales/translate';

export default function TermsScreen(): ReactNode {
  return (
    <Screen title={translate('legal.terms.title')}>
      <LegalSection section="terms.service" icon="paw-outline" tone="green" />
      <LegalSection section="terms.accuracy" icon="warning-outline" tone="red" />
      <LegalSection section="terms.account" icon="person-outline" tone="blue" />
      <LegalSection section="terms.conduct" icon="chatbubble-outline" tone="purple" />
      <LegalSection section="terms.meetings" icon="people-outline" tone="orange" />
      <LegalSection section="terms.offers" icon="pricetag-outline" tone="orange" />
      <LegalSection section="terms.changes" icon="document-text-outline" />
      <ListGroup>
        <SupportRow />
      </ListGroup>
    </Screen>
  );
}
