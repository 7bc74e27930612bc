import type { Visual } from '@/api/types';
import type { AccentName } from '@/theme/colors';

export type VisualOf<Kind extends Visual['kind']> = Extract<Visual, { kind: Kind }>;

export interface VisualProps<Kind extends Visual['kind'] = Visual['kind']> {
  visual: VisualOf<Kind>;
  accent: AccentName;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle, by its centre. */
export type Box = Point & Size;
