import { minBy } from 'es-toolkit/array';
import { clamp, sumBy } from 'es-toolkit/math';

import type { Point } from './types';

export const LABEL_FONT_SIZE = 12;
const LABEL_HEIGHT = 18;
const CHARACTER_WIDTH = 6.5;
const LABEL_PADDING = 12;
const ANCHOR_SIZE = 12;
const VERTICAL_OFFSETS = [-20, 20, -40, 40, -60, 60];
const DISTANCE_COST = 0.5;

/** A rectangle, by its centre. */
interface Box extends Point {
  width: number;
  height: number;
}

interface Label {
  text: string;
  anchor: Point;
}

export type PlacedLabel = Label & Box;

function measureOverlap(a: Box, b: Box): number {
  const width = (a.width + b.width) / 2 + 1 - Math.abs(a.x - b.x);
  const height = (a.height + b.height) / 2 + 1 - Math.abs(a.y - b.y);
  return Math.max(0, width) * Math.max(0, height);
}

/** Places each label inside `bounds`, near its anchor and clear of the anchors and other labels. */
export function placeLabels(
  labels: Label[],
  bounds: { width: number; height: number },
): PlacedLabel[] {
  const obstacles: Box[] = labels.map(({ anchor }) => ({
    ...anchor,
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
  }));
  return labels.map((label) => {
    const { anchor } = label;
    const width = label.text.length * CHARACTER_WIDTH + LABEL_PADDING;
    const createBox = (offsetX: number, offsetY: number): Box => ({
      x: clamp(anchor.x + offsetX, width / 2, bounds.width - width / 2),
      y: clamp(anchor.y + offsetY, LABEL_HEIGHT / 2, bounds.height - LABEL_HEIGHT / 2),
      width,
      height: LABEL_HEIGHT,
    });
    const sideOffset = width / 2 + ANCHOR_SIZE;
    const candidates: [Box, ...Box[]] = [
      createBox(sideOffset, 0),
      createBox(-sideOffset, 0),
      ...VERTICAL_OFFSETS.flatMap((offsetY) =>
        [0, sideOffset, -sideOffset].map((offsetX) => createBox(offsetX, offsetY)),
      ),
    ];
    const box = minBy(
      candidates,
      (candidate) =>
        sumBy(obstacles, (obstacle) => measureOverlap(candidate, obstacle)) +
        DISTANCE_COST * Math.hypot(candidate.x - anchor.x, candidate.y - anchor.y),
    );
    obstacles.push(box);
    return { ...label, ...box };
  });
}
