import { sumBy } from 'es-toolkit/math';

/** Approximate advance widths of Nunito ExtraBold, in em. The first match applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[iıîIİjl .,:’']/, 0.29],
  [/[frt()/°-]/, 0.4],
  [/[mwMW]/, 0.9],
  [/[A-ZÇĞÖŞÜ]/, 0.69],
];
const DEFAULT_CHARACTER_WIDTH = 0.58;

/** React Native measures text only after layout, which is too late to decide the layout. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const getWidth = (character: string): number =>
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH;
  return sumBy([...text], getWidth) * fontSize;
}
