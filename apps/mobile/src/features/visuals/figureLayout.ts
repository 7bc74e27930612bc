import { getCentroid, getDirection, getTurn, movePoint } from './geometry';
import type { Point, VisualOf } from './types';

export const FIGURE_WIDTH = 260;
const MAX_FIGURE_HEIGHT = 170;
const MARGIN = { x: 36, y: 24 };
const ARC_RADIUS = 16;
const SQUARE_SIZE = 10;
const RIGHT_ANGLE_TOLERANCE = 0.01;
const LABEL_GAP = 11;
const HALF_CHARACTER_WIDTH = 3.6;

export interface FigureFrame {
  height: number;
  scale: number;
  /** Returns the drawn position of a named point. */
  locatePoint: (name: string) => Point;
}

/** Scales a figure to fit, keeps its proportions, and turns its y axis downward. */
export function fitFigure({ points, circles }: VisualOf<'figure'>): FigureFrame {
  const findPoint = (name: string): Point =>
    points.find((point) => point.name === name) ?? { x: 0, y: 0 };
  const extremes = [
    ...points,
    ...circles.flatMap(({ center, radius }) =>
      [-radius, radius].map((offset) => ({
        x: findPoint(center).x + offset,
        y: findPoint(center).y + offset,
      })),
    ),
  ];
  const xs = extremes.map((point) => point.x);
  const ys = extremes.map((point) => point.y);
  const [minX, maxX, minY, maxY] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const scale = Math.min(
    (FIGURE_WIDTH - 2 * MARGIN.x) / (maxX - minX || Number.EPSILON),
    (MAX_FIGURE_HEIGHT - 2 * MARGIN.y) / (maxY - minY || Number.EPSILON),
  );
  return {
    height: (maxY - minY) * scale + 2 * MARGIN.y,
    scale,
    locatePoint(name) {
      const { x, y } = findPoint(name);
      return {
        x: FIGURE_WIDTH / 2 + (x - (minX + maxX) / 2) * scale,
        y: MARGIN.y + (maxY - y) * scale,
      };
    },
  };
}

/** Returns the centre for `text` so that it clears `point` in `direction`. */
export function offsetLabel(point: Point, direction: number, text: string): Point {
  const halfWidth = (text.length - 1) * HALF_CHARACTER_WIDTH;
  return movePoint(point, direction, LABEL_GAP + halfWidth * Math.abs(Math.cos(direction)));
}

/** Puts a segment's label beside its middle, on the side that faces away from `figureCenter`. */
export function placeSegmentLabel(
  start: Point,
  end: Point,
  figureCenter: Point,
  text: string,
): Point {
  const middle = getCentroid([start, end]);
  const normal = getDirection(start, end) - Math.PI / 2;
  const isOutward = Math.cos(normal - getDirection(figureCenter, middle)) >= 0;
  return offsetLabel(middle, isOutward ? normal : normal + Math.PI, text);
}

/** Returns the arc, or the square, that marks an angle, and the place for its label. */
export function markAngle(
  start: Point,
  vertex: Point,
  end: Point,
  text: string,
): { path: string; labelCenter: Point } {
  const startDirection = getDirection(vertex, start);
  const turn = getTurn(startDirection, getDirection(vertex, end));
  const bisector = startDirection + turn / 2;
  const isRightAngle = Math.abs(Math.abs(turn) - Math.PI / 2) < RIGHT_ANGLE_TOLERANCE;
  const radius = isRightAngle ? SQUARE_SIZE : ARC_RADIUS;
  const from = movePoint(vertex, startDirection, radius);
  const to = movePoint(vertex, startDirection + turn, radius);
  const corner = movePoint(vertex, bisector, radius * Math.SQRT2);
  const stroke = isRightAngle
    ? `L${corner.x} ${corner.y}L`
    : `A${radius} ${radius} 0 0 ${turn > 0 ? 1 : 0} `;
  return {
    path: `M${from.x} ${from.y}${stroke}${to.x} ${to.y}`,
    labelCenter: offsetLabel(movePoint(vertex, bisector, ARC_RADIUS), bisector, text),
  };
}
