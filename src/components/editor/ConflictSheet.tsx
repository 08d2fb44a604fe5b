import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSinglePress } from '@/hooks/app/useSinglePress';
import { translate } from '@/locales/translate';

interface ConflictSheetProps {
  onLoad: () => void;
  onOverwrite: () => void;
  onClose: () => void;
}

export function ConflictSheet({ onLoad, onOverwrite, onClose }: ConflictSheetProps): ReactNode {
  const overwriteOnce = useSinglePress(onOverwrite);
  return (
    <Sheet
      title={translate('editor.conflict.title')}
      subtitle={translate('editor.conflict.message')}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          icon="refresh-outline"
          tone="blue"
          title={translate('editor.conflict.load')}
          subtitle={translate('editor.conflict.loadHint')}
          onPress={onLoad}
        />
        <ListRow
          icon="create-outline"
          tone="orange"
          title={translate('editor.conflict.overwrite')}
          subtitle={translate('editor.conflict.overwriteHint')}
          onPress={overwriteOnce}
        />
      </ListGroup>
      <Button label={translate('common.discard.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
