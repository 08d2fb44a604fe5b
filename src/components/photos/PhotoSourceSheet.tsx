import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSinglePress } from '@/hooks/app/useSinglePress';
import { translate } from '@/locales/translate';
import type { PhotoSource } from '@/services/photos/pickPhoto';

interface PhotoSourceSheetProps {
  onSelect: (source: PhotoSource) => void;
  /** Adds a row that removes the current photo. */
  onRemove?: () => void;
  /** Also called after a choice. */
  onClose: () => void;
}

export function PhotoSourceSheet({ onSelect, onRemove, onClose }: PhotoSourceSheetProps): ReactNode {
  const closeAndRun = useSinglePress((action: () => void) => {
    onClose();
    action();
  });

  return (
    <Sheet title={translate('dogs.photo.title')} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="images-outline"
          title={translate('dogs.photo.library')}
          onPress={() => closeAndRun(() => onSelect('library'))}
        />
        <ListRow
          icon="camera-outline"
          title={translate('dogs.photo.camera')}
          onPress={() => closeAndRun(() => onSelect('camera'))}
        />
        {onRemove && (
          <ListRow
            icon="trash-outline"
            title={translate('dogs.photo.remove')}
            isDestructive
            trailing={null}
            onPress={() => closeAndRun(onRemove)}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
