import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import { TILE_SIZE } from '../../domain/map/viewport';
import { type Label, layOutLabels } from './labels';
import { applyLabelFont } from './labelStyles';
import { areBoxesOverlapping, type Box, getTileBox, type TileCoordinates } from './projection';
import { LAND_COLOR, projectShapes, type Shape } from './shapes';

const PIXEL_RATIO = 2;
const HALO_WIDTH = 3;

interface Scene {
  shapes: Shape[];
  labels: Label[];
}

const scenesByZoom = new Map<number, Scene>();

function getScene(zoom: number): Scene {
  const scene = scenesByZoom.get(zoom) ?? { shapes: projectShapes(zoom), labels: layOutLabels(zoom) };
  scenesByZoom.set(zoom, scene);
  return scene;
}

// The tile's origin is subtracted here: a canvas transform has 32-bit precision, too little for world positions.
function drawShape(context: SKRSContext2D, shape: Shape, { left, top }: Box): void {
  context.beginPath();
  for (const path of shape.paths) {
    for (const [index, { x, y }] of path.entries()) {
      if (index === 0) {
        context.moveTo(x - left, y - top);
      } else {
        context.lineTo(x - left, y - top);
      }
    }
  }
  if (shape.lineWidth === null) {
    context.fillStyle = shape.color;
    context.fill('evenodd');
  } else {
    context.strokeStyle = shape.color;
    context.lineWidth = shape.lineWidth;
    context.stroke();
  }
}

function drawLabel(context: SKRSContext2D, { text, style, anchor }: Label, { left, top }: Box): void {
  context.save();
  context.translate(anchor.x - left, anchor.y - top);
  context.rotate(anchor.angle);
  applyLabelFont(context, style);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = HALO_WIDTH;
  context.strokeStyle = style.haloColor;
  context.strokeText(text, 0, 0);
  context.fillStyle = style.color;
  context.fillText(text, 0, 0);
  context.restore();
}

/** Returns the tile as a PNG image. */
export function renderTile(tile: TileCoordinates): Promise<Buffer> {
  const canvas = createCanvas(TILE_SIZE * PIXEL_RATIO, TILE_SIZE * PIXEL_RATIO);
  const context = canvas.getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.fillStyle = LAND_COLOR;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);

  const tileBox = getTileBox(tile);
  const { shapes, labels } = getScene(tile.zoom);
  for (const shape of shapes.filter(({ box }) => areBoxesOverlapping(box, tileBox))) {
    drawShape(context, shape, tileBox);
  }
  for (const label of labels.filter(({ box }) => areBoxesOverlapping(box, tileBox))) {
    drawLabel(context, label, tileBox);
  }
  return canvas.encode('png');
}
