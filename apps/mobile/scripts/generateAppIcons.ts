// Renders the app icon, Android's adaptive icon, the splash image and the notification icon from the mascot.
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

// Android draws only the alpha channel of a notification icon. The filter cuts out the dark details.
const notificationSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96">
  <filter id="threshold" color-interpolation-filters="sRGB">
    <feColorMatrix type="luminanceToAlpha"/>
    <feComponentTransfer>
      <feFuncR type="discrete" tableValues="1"/>
      <feFuncG type="discrete" tableValues="1"/>
      <feFuncB type="discrete" tableValues="1"/>
      <feFuncA type="discrete" tableValues="0 1 1"/>
    </feComponentTransfer>
    <feComposite in2="SourceAlpha" operator="in"/>
  </filter>
  <g filter="url(#threshold)">${buildMascotSvg('standing')}</g>
</svg>`;
writeFileSync('assets/notification-icon.png', new Resvg(notificationSvg).render().asPng());
