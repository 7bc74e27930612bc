import { meanBy, range } from 'es-toolkit/math';

import type { Point } from './types';

export function getCentroid(points: Point[]): Point {
  return { x: meanBy(points, (point) => point.x), y: meanBy(points, (point) => point.y) };
}

/** Returns the angle of the ray from `origin` through `target`, in radians. */
export function getDirection(origin: Point, target: Point): number {
  return Math.atan2(target.y - origin.y, target.x - origin.x);
}

export function movePoint(point: Point, direction: number, distance: number): Point {
  return {
    x: point.x + Math.cos(direction) * distance,
    y: point.y + Math.sin(direction) * distance,
  };
}

/** Returns the signed turn from one direction to another, between -π and π. */
export function getTurn(fromDirection: number, toDirection: number): number {
  const difference = toDirection - fromDirection;
  return Math.atan2(Math.sin(difference), Math.cos(difference));
}

function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the point at `fraction` of the segment from `start` to `end`. */
export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns points along the polyline through `vertices`, at most `interval` apart. */
export function samplePolyline(vertices: Point[], interval: number): Point[] {
  return vertices.flatMap((start, index) => {
    const end = vertices[index + 1];
    if (!end) return start;
    const count = Math.ceil(getDistance(start, end) / interval);
    return range(count).map((step) => interpolatePoint(start, end, step / count));
  });
}

/** Returns `count` directions that divide a full turn evenly, from `startDirection` on. */
export function listDirections(count: number, startDirection = 0): number[] {
  return range(count).map((step) => startDirection + (2 * Math.PI * step) / count);
}

/** Returns the `points` attribute of an SVG polygon or polyline. */
export function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}
