import { minBy } from 'es-toolkit/array';
import { clamp, sumBy } from 'es-toolkit/math';

import { interpolatePoint } from './geometry';
import { estimateTextWidth } from './textWidth';
import type { Box, Point, Size } from './types';

export const LABEL_FONT_SIZE = 12;
const LABEL_OVERLAP_WEIGHT = 20;
/** The cost of a label that lies between another label and that label's anchor. */
const CROSSING_COST = 150;
const CROSSING_FRACTIONS = [0.2, 0.35, 0.5, 0.65];

/** A candidate position: `gap` away from `anchor` in `direction`. */
export interface Placement {
  anchor: Point;
  direction: number;
  gap: number;
  /** Added to the cost of what the label covers there. The preferred placement has 0. */
  cost: number;
}

export interface Label {
  text: string;
  placements: Placement[];
}

/** An area that labels avoid. `weight` is the cost of covering one square unit of it. */
export type Obstacle = Box & { weight: number };

interface LabelScene {
  bounds: Size;
  obstacles: Obstacle[];
  /** The space on each side of a label's text. */
  padding: Point;
}

type AnchoredBox = Box & { anchor: Point };

export type PlacedLabel<Source extends Label> = Source & AnchoredBox;

function measureOverlap(a: Box, b: Box): number {
  const width = Math.min((a.width + b.width) / 2 - Math.abs(a.x - b.x), a.width, b.width);
  const height = Math.min((a.height + b.height) / 2 - Math.abs(a.y - b.y), a.height, b.height);
  return width > 0 && height > 0 ? width * height : 0;
}

function isCrossing(label: AnchoredBox, box: Box): boolean {
  return CROSSING_FRACTIONS.some((fraction) => {
    const { x, y } = interpolatePoint(label.anchor, label, fraction);
    return Math.abs(x - box.x) < box.width / 2 && Math.abs(y - box.y) < box.height / 2;
  });
}

function getConflictCost(a: AnchoredBox, b: AnchoredBox): number {
  const crossingCost = isCrossing(a, b) || isCrossing(b, a) ? CROSSING_COST : 0;
  return crossingCost + LABEL_OVERLAP_WEIGHT * measureOverlap(a, b);
}

export function createObstacle(center: Point, size: number, weight: number): Obstacle {
  return { ...center, width: size, height: size, weight };
}

/** Gives each label, in order, its cheapest placement inside the scene's bounds. */
export function placeLabels<Source extends Label>(
  labels: Source[],
  { bounds, obstacles, padding }: LabelScene,
): PlacedLabel<Source>[] {
  const placedLabels: PlacedLabel<Source>[] = [];
  for (const label of labels) {
    const width = estimateTextWidth(label.text, LABEL_FONT_SIZE) + 2 * padding.x;
    const height = LABEL_FONT_SIZE + 2 * padding.y;
    const candidates = label.placements.map(({ anchor, direction, gap, cost }) => {
      const x = anchor.x + Math.cos(direction) * (width / 2 + gap);
      const y = anchor.y + Math.sin(direction) * (height / 2 + gap);
      const box = {
        x: clamp(x, width / 2, bounds.width - width / 2),
        y: clamp(y, height / 2, bounds.height - height / 2),
        width,
        height,
        anchor,
      };
      const overlapCost =
        sumBy(obstacles, (obstacle) => obstacle.weight * measureOverlap(box, obstacle)) +
        sumBy(placedLabels, (other) => getConflictCost(box, other));
      return { box, cost: cost + overlapCost };
    });
    const best = minBy(candidates, ({ cost }) => cost);
    if (best) placedLabels.push({ ...label, ...best.box });
  }
  return placedLabels;
}
