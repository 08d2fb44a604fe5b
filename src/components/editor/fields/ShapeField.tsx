import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';

import { findShapeProblem, type ZoneShape } from '@domain/editor/zoneShape';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { translate } from '@/locales/translate';

import { MapPreview } from '../map/MapPreview';
import { ShapeDialog } from '../map/ShapeDialog';
import { formatShapeProblem, toMapPolygons } from '../map/shapeDisplay';

export function ShapeField(): ReactNode {
  const { values, submitCount, setValues } = useFormikContext<ZoneShape>();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isStarted = values.polygon.length > 0;
  const problem = isStarted || submitCount > 0 ? findShapeProblem(values) : null;

  return (
    <>
      <SectionTitle
        title={translate('editor.shape.outline')}
        detail={
          isStarted ? translate('editor.shape.pointCount', { count: values.polygon.length }) : undefined
        }
      />
      <MapPreview
        points={values.polygon}
        markers={[]}
        polygons={isDialogOpen ? [] : toMapPolygons(values)}
        actionLabel={translate(isStarted ? 'editor.shape.change' : 'editor.shape.draw')}
        error={problem === null || isDialogOpen ? undefined : formatShapeProblem(problem)}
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
