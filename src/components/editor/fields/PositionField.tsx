import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';

import { cityConfig } from '@domain/cityConfig';
import { isPositionPublishable } from '@domain/editor/editableFields';
import { type Coordinates, coordinatesSchema } from '@domain/geo/coordinates';
import type { PinMarker } from '@domain/map/mapFeatures';
import type { SearchResult } from '@domain/search/searchAddressContract';

import { FormTextField } from '@/components/forms/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFieldError } from '@/hooks/editor/useFieldError';
import { translate } from '@/locales/translate';
import { colors } from '@/theme/theme';

import { MapDialog } from '../map/MapDialog';
import { MapPreview } from '../map/MapPreview';

interface PositionValues {
  lat: number | null;
  lon: number | null;
  address: string;
  active: boolean;
}

function formatAddress({ kind, label, detail }: SearchResult): string {
  return kind === 'place' ? detail : [label, detail].filter(Boolean).join(', ');
}

export function PositionField({ pinImage }: { pinImage: PinMarker['image'] }): ReactNode {
  const { values, setValues } = useFormikContext<PositionValues>();
  const fieldError = useFieldError('lat');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [suggestedAddress, setSuggestedAddress] = useState('');
  const position = coordinatesSchema.safeParse(values).data;
  const isOutOfBounds =
    position !== undefined && !isPositionPublishable({ ...position, active: values.active });
  const points = position ? [position] : [];
  const markers = points.map((point): PinMarker => ({
    ...point,
    type: 'pin',
    id: 'position',
    image: pinImage,
    label: translate('editor.position.title'),
  }));

  function movePin({ lat, lon }: Coordinates, address = values.address): void {
    void setValues({ ...values, lat, lon, address });
  }

  /** A result replaces the address only if the editor has not written one. */
  function selectResult(result: SearchResult): void {
    const isReplaceable = values.address === '' || values.address === suggestedAddress;
    setSuggestedAddress(formatAddress(result));
    movePin(result, isReplaceable ? formatAddress(result) : values.address);
  }

  return (
    <>
      <SectionTitle title={translate('editor.position.title')} />
      <MapPreview
        points={isDialogOpen ? [] : points}
        markers={markers}
        actionLabel={translate(position ? 'editor.position.change' : 'editor.position.set')}
        error={isOutOfBounds ? translate('editor.errors.outOfBounds', { city: cityConfig.name }) : fieldError}
        onPress={() => setIsDialogOpen(true)}
      />
      <FormTextField name="address" label={translate('editor.fields.address')} />
      {isDialogOpen && (
        <MapDialog
          title={translate('editor.position.title')}
          initialPoints={points}
          markers={markers.map((marker) => ({ ...marker, isDraggable: true }))}
          onPress={(point) => movePin(point)}
          onMarkerDragEnd={(_marker, point) => movePin(point)}
          onSelectResult={selectResult}
          onClose={() => setIsDialogOpen(false)}
        >
          <AppText variant="caption" color={colors.textSecondary} isCentered>
            {translate('editor.position.hint')}
          </AppText>
        </MapDialog>
      )}
    </>
  );
}
