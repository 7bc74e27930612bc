import { meanBy } from 'es-toolkit/math';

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
