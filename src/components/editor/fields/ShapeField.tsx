import { useFormikContext } from 'formik';
import { type ReactNode, useMemo, useState } from 'react';

import { cityConfig } from '@domain/cityConfig';
import { isZonePublishable } from '@domain/editor/editableFields';
import { findShapeProblem, type ZoneShape } from '@domain/editor/zoneShape';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { translate } from '@/locales/translate';

import { MapPreview } from '../map/MapPreview';
import { ShapeDialog } from '../map/ShapeDialog';
import { formatShapeProblem, toMapPolygons } from '../map/shapeDisplay';

export function ShapeField(): ReactNode {
  const { values, submitCount, setValues } = useFormikContext<ZoneShape & { active: boolean }>();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { polygon, exclusions } = values;
  const problem = useMemo(() => findShapeProblem({ polygon, exclusions }), [polygon, exclusions]);
  const isStarted = polygon.length > 0;
  const isErrorShown = !isDialogOpen && (isStarted || submitCount > 0);

  function getError(): string | undefined {
    if (problem !== null) {
      return formatShapeProblem(problem);
    }
    return isZonePublishable(values)
      ? undefined
      : translate('editor.errors.outOfBounds', { city: cityConfig.name });
  }

  return (
    <>
      <SectionTitle
        title={translate('editor.shape.outline')}
        detail={isStarted ? translate('editor.shape.pointCount', { count: polygon.length }) : undefined}
      />
      <MapPreview
        points={isDialogOpen ? [] : polygon}
        markers={[]}
        polygons={toMapPolygons(values)}
        actionLabel={translate(isStarted ? 'editor.shape.change' : 'editor.shape.draw')}
        error={isErrorShown ? getError() : undefined}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ShapeDialog
          shape={values}
          onChange={(shape) => void setValues({ ...values, ...shape })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
