import { useState } from 'react';

import {
  insertPoint,
  MIN_RING_POINT_COUNT,
  type Ring,
  toRings,
  toShape,
  type ZoneShape,
} from '@domain/editor/zoneShape';
import type { Coordinates } from '@domain/geo/coordinates';
import { MAX_RING_POINT_COUNT } from '@domain/zones/redZone';

import { translate } from '@/locales/translate';
import { showErrorToast } from '@/stores/toast';

interface EditorState {
  rings: Ring[];
  /** The ring that taps change. Index 0 is the outline. */
  ringIndex: number;
  /** True while points are appended in order. Otherwise a new point goes into the nearest edge. */
  isDrawing: boolean;
}

export interface ShapeEditor extends EditorState {
  ring: Ring;
  canUndo: boolean;
  addPoint: (point: Coordinates) => void;
  movePoint: (pointIndex: number, point: Coordinates) => void;
  /** Removes the point. While drawing, the first point closes the ring instead. */
  pressPoint: (pointIndex: number) => void;
  selectRing: (ringIndex: number) => void;
  addExclusion: () => void;
  /** Empties the outline, or deletes the selected exclusion. */
  clearRing: () => void;
  undo: () => void;
}

function createState(rings: Ring[], ringIndex: number): EditorState {
  return { rings, ringIndex, isDrawing: (rings[ringIndex]?.length ?? 0) < MIN_RING_POINT_COUNT };
}

export function useShapeEditor(initialShape: ZoneShape, onChange: (shape: ZoneShape) => void): ShapeEditor {
  const [state, setState] = useState(() => createState(toRings(initialShape), 0));
  const [undoStack, setUndoStack] = useState<EditorState[]>([]);
  const { rings, ringIndex, isDrawing } = state;
  const ring = rings[ringIndex] ?? [];

  function applyState(nextState: EditorState, nextUndoStack = [...undoStack, state]): void {
    setState(nextState);
    setUndoStack(nextUndoStack);
    // An exclusion that was added and never drawn must not block the form.
    onChange(toShape(nextState.rings.filter((points, index) => index === 0 || points.length > 0)));
  }

  function replaceRing(nextRing: Ring): void {
    applyState({
      rings: rings.map((points, index) => (index === ringIndex ? nextRing : points)),
      ringIndex,
      isDrawing: isDrawing || nextRing.length === 0,
    });
  }

  return {
    ...state,
    ring,
    canUndo: undoStack.length > 0,
    addPoint(point) {
      if (ring.length >= MAX_RING_POINT_COUNT) {
        showErrorToast(translate('editor.shape.problems.tooManyPoints'));
      } else {
        replaceRing(isDrawing ? [...ring, point] : insertPoint(ring, point));
      }
    },
    movePoint: (pointIndex, point) =>
      replaceRing(ring.map((other, index) => (index === pointIndex ? point : other))),
    pressPoint(pointIndex) {
      if (isDrawing && pointIndex === 0 && ring.length >= MIN_RING_POINT_COUNT) {
        setState({ ...state, isDrawing: false });
      } else {
        replaceRing(ring.filter((_point, index) => index !== pointIndex));
      }
    },
    selectRing: (nextIndex) => setState(createState(rings, nextIndex)),
    addExclusion: () => applyState(createState([...rings, []], rings.length)),
    clearRing() {
      if (ringIndex === 0) {
        replaceRing([]);
      } else {
        applyState(
          createState(
            rings.filter((_ring, index) => index !== ringIndex),
            0,
          ),
        );
      }
    },
    undo: () => applyState(undoStack.at(-1) ?? state, undoStack.slice(0, -1)),
  };
}
