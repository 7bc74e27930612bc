import type { Point } from './types';

export const MAP_SIZE = { width: 300, height: 164 };

const WEST_LONGITUDE = 25.5;
const EAST_LONGITUDE = 45;
const CENTER_LATITUDE = 39;
const UNITS_PER_LONGITUDE = MAP_SIZE.width / (EAST_LONGITUDE - WEST_LONGITUDE);
const UNITS_PER_LATITUDE = UNITS_PER_LONGITUDE / Math.cos((CENTER_LATITUDE * Math.PI) / 180);

/** Projects a position onto the map, equirectangular with true scale at Türkiye's middle. */
export function projectPosition(latitude: number, longitude: number): Point {
  return {
    x: (longitude - WEST_LONGITUDE) * UNITS_PER_LONGITUDE,
    y: MAP_SIZE.height / 2 - (latitude - CENTER_LATITUDE) * UNITS_PER_LATITUDE,
  };
}
