import { getDirection, getTurn, movePoint } from './geometry';
import type { Point, VisualOf } from './types';

export const FIGURE_WIDTH = 260;
const MAX_FIGURE_HEIGHT = 190;
const MARGIN = { x: 28, y: 22 };
export const ARC_RADIUS = 16;
const SQUARE_SIZE = 10;
const RIGHT_ANGLE_TOLERANCE = 0.01;

export interface Angle {
  vertex: Point;
  startDirection: number;
  /** The signed size in radians. */
  turn: number;
}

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

/** Returns the drawn angle through three named points, of which the second is the vertex. */
export function locateAngle(
  { locatePoint }: FigureFrame,
  [startName, vertexName, endName]: [string, string, string],
): Angle {
  const vertex = locatePoint(vertexName);
  const startDirection = getDirection(vertex, locatePoint(startName));
  const turn = getTurn(startDirection, getDirection(vertex, locatePoint(endName)));
  return { vertex, startDirection, turn };
}

/** A point whose name starts with an underscore shows neither a dot nor its name. */
export function listVisiblePointNames({ points }: VisualOf<'figure'>): string[] {
  return points.map(({ name }) => name).filter((name) => !name.startsWith('_'));
}

/** Returns the SVG path of the arc, or of the square, that marks an angle. */
export function buildAnglePath({ vertex, startDirection, turn }: Angle): string {
  const isRightAngle = Math.abs(Math.abs(turn) - Math.PI / 2) < RIGHT_ANGLE_TOLERANCE;
  const radius = isRightAngle ? SQUARE_SIZE : ARC_RADIUS;
  const from = movePoint(vertex, startDirection, radius);
  const to = movePoint(vertex, startDirection + turn, radius);
  const corner = movePoint(vertex, startDirection + turn / 2, radius * Math.SQRT2);
  const stroke = isRightAngle
    ? `L${corner.x} ${corner.y}L`
    : `A${radius} ${radius} 0 0 ${turn > 0 ? 1 : 0} `;
  return `M${from.x} ${from.y}${stroke}${to.x} ${to.y}`;
}
