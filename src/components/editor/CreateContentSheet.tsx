import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CONTENT_KINDS, type ContentKind } from '@domain/editor/contentKinds';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { translate } from '@/locales/translate';

import { KIND_DEFINITIONS } from './kinds/kindDefinitions';

export function CreateContentSheet({ onClose }: { onClose: () => void }): ReactNode {
  function openForm(kind: ContentKind): void {
    onClose();
    router.navigate(`/editor/${kind}/new`);
  }

  return (
    <Sheet title={translate('editor.home.add')} onClose={onClose}>
      <ListGroup>
        {CONTENT_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={KIND_DEFINITIONS[kind].icon}
            tone={KIND_DEFINITIONS[kind].tone}
            title={translate(`editor.kinds.${kind}.create`)}
            onPress={() => openForm(kind)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
