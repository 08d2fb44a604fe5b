import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findShapeProblem, type ZoneShape } from '@domain/editor/zoneShape';
import type { MapMarker, PinMarker } from '@domain/map/mapFeatures';
import { MAX_EXCLUSION_COUNT } from '@domain/zones/redZone';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useShapeEditor } from '@/hooks/editor/useShapeEditor';
import { translate } from '@/locales/translate';
import { colors, spacing } from '@/theme/theme';

import { MapDialog } from './MapDialog';
import { formatShapeProblem, getRingLabel, toMapPolygons } from './shapeDisplay';

/** Three lines of hint, so that the map keeps its height, and the points their position, when it changes. */
const HINT_HEIGHT = 54;

interface ShapeDialogProps {
  shape: ZoneShape;
  onChange: (shape: ZoneShape) => void;
  onClose: () => void;
}

function getPointIndex({ id }: MapMarker): number {
  return Number(id);
}

export function ShapeDialog({ shape, onChange, onClose }: ShapeDialogProps): ReactNode {
  const editor = useShapeEditor(shape, onChange);
  const { rings, ring, ringIndex, isDrawing } = editor;
  const problem = findShapeProblem(shape);
  const isProblemShown = problem !== null && problem.type !== 'tooFewPoints';
  const drawingHint = ringIndex === 0 ? 'outline' : 'exclusion';
  const markers = ring.map((point, index): PinMarker => ({
    ...point,
    type: 'pin',
    id: String(index),
    image: 'vertex',
    label: translate('editor.shape.point', { position: index + 1 }),
    isDraggable: true,
  }));

  return (
    <MapDialog
      title={translate('editor.shape.draw')}
      initialPoints={shape.polygon}
      markers={markers}
      polygons={toMapPolygons(shape)}
      onPress={editor.addPoint}
      onMarkerPress={(marker) => editor.pressPoint(getPointIndex(marker))}
      onMarkerDragEnd={(marker, point) => editor.movePoint(getPointIndex(marker), point)}
      onClose={onClose}
    >
      <View style={styles.chips}>
        <ChipRow>
          {rings.map((_ring, index) => (
            <Chip
              key={index}
              role="radio"
              label={getRingLabel(index)}
              isSelected={index === ringIndex}
              onPress={() => editor.selectRing(index)}
            />
          ))}
          <Chip
            role="button"
            icon="add"
            label={translate('editor.shape.addExclusion')}
            isSelected={false}
            isDisabled={problem !== null || ring.length === 0 || rings.length > MAX_EXCLUSION_COUNT}
            onPress={editor.addExclusion}
          />
        </ChipRow>
      </View>
      <Row style={styles.tools}>
        <AppText
          aria-live="polite"
          variant="caption"
          color={isProblemShown ? colors.danger : colors.textSecondary}
          style={styles.hint}
        >
          {isProblemShown
            ? formatShapeProblem(problem)
            : translate(`editor.shape.hints.${isDrawing ? drawingHint : 'adjust'}`)}
        </AppText>
        <IconButton
          icon="arrow-undo-outline"
          label={translate('editor.shape.undo')}
          isDisabled={!editor.canUndo}
          onPress={editor.undo}
        />
        <IconButton
          icon="trash-outline"
          label={translate(ringIndex === 0 ? 'editor.shape.clearOutline' : 'editor.shape.deleteExclusion')}
          isDisabled={ringIndex === 0 && ring.length === 0}
          onPress={editor.clearRing}
        />
      </Row>
    </MapDialog>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -spacing.screen },
  tools: { minHeight: HINT_HEIGHT },
  hint: { flex: 1 },
});
