import { type ReactNode, useState } from 'react';

import { LanguageChoice } from '@/components/app/LanguageChoice';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { currentLocale, translate } from '@/locales/translate';

export function LanguageRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="language-outline"
        title={translate('common.language')}
        value={translate(`common.languages.${currentLocale}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={translate('common.language')} onClose={() => setIsOpen(false)}>
          <LanguageChoice />
          <Button label={translate('common.confirm')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
