import {
  type Angle,
  ARC_RADIUS,
  FIGURE_WIDTH,
  type FigureFrame,
  listVisiblePointNames,
  locateAngle,
} from './figureLayout';
import {
  getCentroid,
  getDirection,
  getTurn,
  interpolatePoint,
  listDirections,
  movePoint,
  samplePolyline,
} from './geometry';
import {
  createObstacle,
  type Label,
  type PlacedLabel,
  placeLabels,
  type Placement,
} from './labelLayout';
import type { Point, VisualOf } from './types';

const LABEL_PADDING = { x: 1.5, y: 0.5 };
const STROKE_SAMPLE = { size: 3, weight: 6 };
const POINT_GAPS = [4, 7, 11];
const SEGMENT_GAPS = [3, 6, 10, 14];
const ANGLE_GAPS = [1, 4, 8, 14, 22, 30];
const SEGMENT_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7];
const ARC_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const OFF_CENTER_COST = 60;
/** The cost of each radian between a label's direction and the one away from the figure. */
const INWARD_COST = 3;

type Figure = VisualOf<'figure'>;
type FigureLabel = Label & { kind: 'angle' | 'segment' | 'highlightedSegment' | 'point' };

function listPlacements(
  anchor: Point,
  directions: number[],
  gaps: number[],
  getCost: (direction: number) => number,
): Placement[] {
  return directions.flatMap((direction) =>
    gaps.map((gap) => ({ anchor, direction, gap, cost: gap + getCost(direction) })),
  );
}

function getInwardCost(center: Point, anchor: Point, direction: number): number {
  return INWARD_COST * Math.abs(getTurn(getDirection(center, anchor), direction));
}

function listPointPlacements(point: Point, center: Point): Placement[] {
  return listPlacements(point, listDirections(16), POINT_GAPS, (direction) =>
    getInwardCost(center, point, direction),
  );
}

function listSegmentPlacements(start: Point, end: Point, center: Point): Placement[] {
  const normals = listDirections(2, getDirection(start, end) - Math.PI / 2);
  return SEGMENT_FRACTIONS.flatMap((fraction) => {
    const anchor = interpolatePoint(start, end, fraction);
    const offCenterCost = OFF_CENTER_COST * Math.abs(fraction - 0.5);
    return listPlacements(
      anchor,
      normals,
      SEGMENT_GAPS,
      (direction) => offCenterCost + getInwardCost(center, anchor, direction),
    );
  });
}

/** An angle's label moves along the bisector until the arms leave room for it. */
function listAnglePlacements({ vertex, startDirection, turn }: Angle): Placement[] {
  const bisector = startDirection + turn / 2;
  return ANGLE_GAPS.flatMap((gap) =>
    listPlacements(movePoint(vertex, bisector, ARC_RADIUS + gap), [bisector], [0], () => gap),
  );
}

/** Returns points along every line, circle and angle mark of a figure. */
function sampleStrokes(
  { polygons, segments, circles, angles }: Figure,
  frame: FigureFrame,
): Point[] {
  const { locatePoint, scale } = frame;
  const polylines = [
    ...polygons.map((names) => [...names, ...names.slice(0, 1)].map(locatePoint)),
    ...segments.map(({ start, end }) => [start, end].map(locatePoint)),
  ];
  return [
    ...polylines.flatMap((vertices) => samplePolyline(vertices, STROKE_SAMPLE.size)),
    ...circles.flatMap(({ center, radius }) =>
      listDirections(Math.ceil((2 * Math.PI * radius * scale) / STROKE_SAMPLE.size)).map(
        (direction) => movePoint(locatePoint(center), direction, radius * scale),
      ),
    ),
    ...angles.flatMap(({ points }) => {
      const { vertex, startDirection, turn } = locateAngle(frame, points);
      return ARC_FRACTIONS.map((fraction) =>
        movePoint(vertex, startDirection + turn * fraction, ARC_RADIUS - STROKE_SAMPLE.size / 2),
      );
    }),
  ];
}

/** Places the labels of a figure's angles, segments and points clear of its strokes. */
export function placeFigureLabels(figure: Figure, frame: FigureFrame): PlacedLabel<FigureLabel>[] {
  const { locatePoint } = frame;
  const center = getCentroid(figure.points.map(({ name }) => locatePoint(name)));
  const angleLabels = figure.angles.flatMap(({ points, label }): FigureLabel[] =>
    // The square already says 90°.
    label === null || label === '90°'
      ? []
      : [
          {
            kind: 'angle',
            text: label,
            placements: listAnglePlacements(locateAngle(frame, points)),
          },
        ],
  );
  const segmentLabels = figure.segments.flatMap(
    ({ start, end, label, highlighted }): FigureLabel[] => {
      if (label === null) return [];
      const placements = listSegmentPlacements(locatePoint(start), locatePoint(end), center);
      return [{ kind: highlighted ? 'highlightedSegment' : 'segment', text: label, placements }];
    },
  );
  const pointLabels = listVisiblePointNames(figure).map((name): FigureLabel => ({
    kind: 'point',
    text: name,
    placements: listPointPlacements(locatePoint(name), center),
  }));
  const dots = listVisiblePointNames(figure).map(locatePoint);
  return placeLabels([...angleLabels, ...segmentLabels, ...pointLabels], {
    bounds: { width: FIGURE_WIDTH, height: frame.height },
    obstacles: [...sampleStrokes(figure, frame), ...dots].map((point) =>
      createObstacle(point, STROKE_SAMPLE.size, STROKE_SAMPLE.weight),
    ),
    padding: LABEL_PADDING,
  });
}
