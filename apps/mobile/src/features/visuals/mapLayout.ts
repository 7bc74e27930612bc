import { getCentroid, interpolatePoint, listDirections, samplePolyline } from './geometry';
import {
  createObstacle,
  type Label,
  type PlacedLabel,
  placeLabels,
  type Placement,
} from './labelLayout';
import { MAP_SIZE, projectPosition } from './mapProjection';
import provinceShapes from './provinces.generated.json';
import type { Point, VisualOf } from './types';

const MAX_LABELLED_PROVINCES = 4;
const LABEL_PADDING = { x: 6, y: 3 };
const LABEL_DIRECTIONS = listDirections(12, -Math.PI / 2);
const LABEL_GAPS = [8, 15, 24, 36, 50];
const GAP_COST = 4;
const MARKER = { size: 14, weight: 20 };
const PATH_SAMPLE = { size: 7, weight: 5 };
const PROVINCE_WEIGHT = 0.7;
const SMOOTHING_FRACTION = 0.2;

type MapVisual = VisualOf<'map'>;
type MapLabel = Label & { kind: 'marker' | 'path' | 'province' };

export interface MapLayout {
  provinces: typeof provinceShapes;
  markers: (MapVisual['markers'][number] & Point)[];
  paths: { style: MapVisual['paths'][number]['style']; points: Point[] }[];
  labels: PlacedLabel<MapLabel>[];
  /** The names of the filled provinces, when there are too many to label. */
  legend: string[];
}

/** Rounds the corners of a polyline by one step of Chaikin's algorithm. Its ends do not move. */
function cutCorners(points: Point[]): Point[] {
  return points.flatMap((point, index) => {
    const [previous, next] = [points[index - 1], points[index + 1]];
    if (!previous || !next) return point;
    return [previous, next].map((other) => interpolatePoint(point, other, SMOOTHING_FRACTION));
  });
}

/** Returns the midpoint of the middle segment. */
function getPathMiddle(points: Point[]): Point {
  const endIndex = Math.floor(points.length / 2);
  return getCentroid(points.slice(endIndex - 1, endIndex + 1));
}

function createLabel(kind: MapLabel['kind'], text: string, anchor: Point): MapLabel {
  const placements: Placement[] = LABEL_GAPS.flatMap((gap) =>
    LABEL_DIRECTIONS.map((direction) => ({ anchor, direction, gap, cost: GAP_COST * gap })),
  );
  return { kind, text, placements };
}

/** Projects a map's features, and places their labels clear of the features and of each other. */
export function layOutMap(visual: MapVisual): MapLayout {
  const provinces = provinceShapes.filter(({ name }) => visual.provinces.includes(name));
  const markers = visual.markers.map((marker) => ({
    ...marker,
    ...projectPosition(marker.lat, marker.lon),
  }));
  const paths = visual.paths.map((path) => ({
    ...path,
    points: cutCorners(cutCorners(path.points.map((position) => projectPosition(...position)))),
  }));
  const hasLegend = provinces.length > MAX_LABELLED_PROVINCES;
  const labelledProvinces = provinces.filter(
    ({ name }) => !hasLegend && !markers.some(({ label }) => label === name),
  );
  const labels = [
    ...markers.map((marker) => createLabel('marker', marker.label, marker)),
    ...paths.map(({ label, points }) => createLabel('path', label, getPathMiddle(points))),
    ...labelledProvinces.map(({ name, center }) => createLabel('province', name, center)),
  ];
  const obstacles = [
    ...[...markers, ...labelledProvinces.map(({ center }) => center)].map((point) =>
      createObstacle(point, MARKER.size, MARKER.weight),
    ),
    ...paths
      .flatMap(({ points }) => samplePolyline(points, PATH_SAMPLE.size))
      .map((point) => createObstacle(point, PATH_SAMPLE.size, PATH_SAMPLE.weight)),
    ...provinces.map(({ bounds }) => ({ ...bounds, weight: PROVINCE_WEIGHT })),
  ];
  return {
    provinces,
    markers,
    paths,
    labels: placeLabels(labels, { bounds: MAP_SIZE, obstacles, padding: LABEL_PADDING }),
    legend: hasLegend ? visual.provinces : [],
  };
}
