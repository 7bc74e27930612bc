// Renders the app icon, Android's adaptive icon and the splash image from the mascot.
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { buildMascotSvg } from '@/components/mascotArtwork';
import { darkColors } from '@/theme/colors';

const SIZE = 1024;

/** `scale` is the mascot's share of the width. Android masks all but the middle 61%. */
const IMAGES = [
  { name: 'icon', scale: 0.8, background: darkColors.primary },
  { name: 'adaptive-icon', scale: 0.54 },
  { name: 'splash-icon', scale: 0.7 },
];

for (const { name, scale, background } of IMAGES) {
  const offset = (SIZE * (1 - scale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <g transform="translate(${offset} ${offset}) scale(${scale})">${buildMascotSvg('standing')}</g>
  </svg>`;
  writeFileSync(`assets/${name}.png`, new Resvg(svg, { background }).render().asPng());
}
