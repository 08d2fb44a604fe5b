import { createCanvas } from '@napi-rs/canvas';

import { getFeatures } from '../demoCity/basemap';
import { applyLabelFont, LABEL_STYLES, type LabelStyle } from './labelStyles';
import { areBoxesOverlapping, type Box, getBoundingBox, type Point, projectCoordinates } from './projection';

const LABEL_PADDING = 3;
/** The minimum distance in points between two labels of one street. */
const REPEAT_DISTANCE = 360;
const CANDIDATE_SPACING = 24;
/** Park names sit below the park's center, where the app draws a pin. */
const PARK_LABEL_OFFSET = 28;

interface Anchor extends Point {
  /** The rotation in radians, between -π/2 and π/2 so that the text is upright. */
  angle: number;
}

export interface Label {
  text: string;
  style: LabelStyle;
  anchor: Anchor;
  box: Box;
  /** Squares along the text, which fit a rotated label more closely than `box`. */
  collisionBoxes: Box[];
}

function getCenterAnchor(path: Point[], style: LabelStyle): Anchor {
  const { left, top, right, bottom } = getBoundingBox(path);
  const offset = style.layer === 'park' ? PARK_LABEL_OFFSET : 0;
  return { x: (left + right) / 2, y: (top + bottom) / 2 + offset, angle: 0 };
}

/** Returns the anchors at which the text fits on one straight segment, from each segment's middle outwards. */
function getLineAnchors(path: Point[], textWidth: number): Anchor[] {
  return path.slice(1).flatMap((end, index) => {
    const start = path[index] ?? end;
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const length = Math.hypot(deltaX, deltaY);
    const anchors: Anchor[] = [];
    for (let offset = 0; offset <= (length - textWidth) / 2; offset += CANDIDATE_SPACING) {
      for (const ratio of [0.5 - offset / length, 0.5 + offset / length]) {
        anchors.push({
          x: start.x + deltaX * ratio,
          y: start.y + deltaY * ratio,
          angle: Math.atan(deltaY / deltaX),
        });
      }
    }
    return anchors;
  });
}

function createLabel(text: string, textWidth: number, style: LabelStyle, anchor: Anchor): Label {
  const intervalCount = Math.ceil(textWidth / style.fontSize);
  const centers = Array.from({ length: intervalCount + 1 }, (_, index) => {
    const offset = (index / intervalCount - 0.5) * textWidth;
    return { x: anchor.x + offset * Math.cos(anchor.angle), y: anchor.y + offset * Math.sin(anchor.angle) };
  });
  const padding = style.fontSize / 2 + LABEL_PADDING;
  return {
    text,
    style,
    anchor,
    box: getBoundingBox(centers, padding),
    collisionBoxes: centers.map((center) => getBoundingBox([center], padding)),
  };
}

function areLabelsColliding(first: Label, second: Label): boolean {
  return (
    areBoxesOverlapping(first.box, second.box) &&
    first.collisionBoxes.some((box) => second.collisionBoxes.some((other) => areBoxesOverlapping(box, other)))
  );
}

function isRepeatedNearby(featureLabels: Label[], { x, y }: Anchor): boolean {
  return featureLabels.some((label) => Math.hypot(label.anchor.x - x, label.anchor.y - y) < REPEAT_DISTANCE);
}

/** Lays out the whole map at once, so that adjacent tiles draw the two parts of the same label. */
export function layOutLabels(zoom: number): Label[] {
  const context = createCanvas(1, 1).getContext('2d');
  const labels: Label[] = [];

  for (const style of LABEL_STYLES.filter(({ minZoom, maxZoom }) => zoom >= minZoom && zoom <= maxZoom)) {
    applyLabelFont(context, style);
    for (const { name, paths } of getFeatures(style.layer).filter((feature) => feature.name !== '')) {
      const text = style.isUppercase ? name.toUpperCase() : name;
      const textWidth = context.measureText(text).width;
      const path = paths.flat().map((point) => projectCoordinates(point, zoom));
      const anchors =
        style.placement === 'line' ? getLineAnchors(path, textWidth) : [getCenterAnchor(path, style)];
      const featureLabels: Label[] = [];
      for (const anchor of anchors) {
        if (isRepeatedNearby(featureLabels, anchor)) {
          continue;
        }
        const label = createLabel(text, textWidth, style, anchor);
        if (!labels.some((other) => areLabelsColliding(label, other))) {
          featureLabels.push(label);
        }
      }
      labels.push(...featureLabels);
    }
  }
  return labels;
}
