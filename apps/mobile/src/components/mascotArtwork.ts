const SKIN = '#9DB0FF';
const SHADE = '#7C93F2';
const PINK = '#FFB8CF';
const INK = '#1E1E28';

function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawOpenEyes(offsetX = 0, offsetY = 0): string {
  return `<g fill="#fff"><ellipse cx="78" cy="87" rx="13" ry="15"/><ellipse cx="122" cy="87" rx="13" ry="15"/></g>
    <g transform="translate(${offsetX} ${offsetY})">
      <g fill="${INK}"><circle cx="80" cy="89" r="8"/><circle cx="120" cy="89" r="8"/></g>
      <g fill="#fff"><circle cx="83" cy="85" r="3"/><circle cx="123" cy="85" r="3"/></g>
    </g>`;
}

const BODY = `<g fill="${SHADE}">
    <rect x="62" y="128" width="76" height="54" rx="27"/>
    <rect x="64" y="160" width="28" height="32" rx="12"/><rect x="108" y="160" width="28" height="32" rx="12"/>
  </g>`;

const EARS = `<g fill="${SHADE}">
    <ellipse cx="38" cy="88" rx="35" ry="43" transform="rotate(-12 38 88)"/>
    <ellipse cx="162" cy="88" rx="35" ry="43" transform="rotate(12 162 88)"/>
  </g>
  <g fill="${PINK}">
    <ellipse cx="39" cy="90" rx="22" ry="29" transform="rotate(-12 39 90)"/>
    <ellipse cx="161" cy="90" rx="22" ry="29" transform="rotate(12 161 90)"/>
  </g>`;

const FACE = `<rect x="46" y="38" width="108" height="104" rx="52" fill="${SKIN}"/>
  ${drawLine('M100 104v30q0 22 20 20q12-2 13-14', SKIN, 22)}
  ${drawLine('M94 116q6 3 12 0M94 126q6 3 12 0', SHADE, 3)}
  <g fill="${PINK}"><ellipse cx="66" cy="111" rx="9" ry="6"/><ellipse cx="134" cy="111" rx="9" ry="6"/></g>
  ${drawLine('M94 40q-4-12 3-16M103 40q1-10 9-12', SKIN, 6)}`;

const HEAD = EARS + FACE;

const HAPPY_EYES = drawLine('M67 92q11-15 22 0M111 92q11-15 22 0', INK, 5);
const CLOSED_EYES = drawLine('M67 88q11 10 22 0M111 88q11 10 22 0', INK, 5);
const RIGHT_ARM = drawLine('M130 162q28-2 38-30', SKIN, 21);
const LEFT_ARM = drawLine('M70 162q-28-2-38-30', SKIN, 21);

const WAVE_LINES = drawLine('M15 136q0 9 5 16M6 138q0 12 6 21', '#FFC800', 3.5);

const GRADUATION_CAP = `<path d="M76 30h48v18q-24 9-48 0z" fill="#33424F"/><path d="M100 8l48 19-48 19-48-19z" fill="#4A5B6C"/>
  ${drawLine('M100 27l38 5v19', '#FFC800', 3.5)}`;
const CONFETTI = `<circle cx="24" cy="24" r="5" fill="#58CC02"/><circle cx="182" cy="28" r="4" fill="#FF8078"/>
  <rect x="38" y="6" width="8" height="8" rx="2" fill="#FFC800"/><rect x="160" y="8" width="8" height="8" rx="2" fill="#49C0F8"/>
  <circle cx="16" cy="174" r="4" fill="#FF9F43"/><rect x="178" y="170" width="8" height="8" rx="2" fill="#B79BFF"/>`;
const HEADPHONES = `${drawLine('M48 84q0-56 52-56t52 56', '#58CC02', 9)}
  <g fill="#478700"><rect x="34" y="70" width="22" height="42" rx="11"/><rect x="144" y="70" width="22" height="42" rx="11"/></g>
  ${drawLine('M176 32V12l14-3v18', '#FF9F43', 3)}<g fill="#FF9F43"><circle cx="172" cy="32" r="5"/><circle cx="186" cy="28" r="5"/></g>`;
const CROSSED_CLOUD = `<path d="M150 38a11 11 0 0 1 1-22a15 15 0 0 1 29-1a11.5 11.5 0 0 1 2 23z" fill="#A5B6BF"/>
  ${drawLine('M160 18l12 12M172 18l-12 12', '#C2291D', 4)}`;

const POSES = {
  standing: BODY + HEAD + drawOpenEyes(),
  waving: EARS + LEFT_ARM + BODY + FACE + drawOpenEyes() + WAVE_LINES,
  thinking:
    BODY +
    HEAD +
    drawOpenEyes(2, -5) +
    drawLine('M110 64q11-7 23-1', SHADE, 4) +
    drawLine('M158 16q1-10 11-10t10 9q0 6-10 11v4M169 39v0.1', '#FF9F43', 6),
  celebrating: EARS + LEFT_ARM + RIGHT_ARM + BODY + FACE + HAPPY_EYES + GRADUATION_CAP + CONFETTI,
  sleeping:
    BODY + HEAD + CLOSED_EYES + drawLine('M146 26h12l-12 13h12M168 7h17l-17 19h17', '#49C0F8', 4),
  listening: BODY + HEAD + HAPPY_EYES + HEADPHONES,
  offline:
    BODY +
    HEAD +
    drawOpenEyes(0, 3) +
    drawLine('M66 69q10 0 19-7M134 69q-10 0-19-7', SHADE, 4) +
    CROSSED_CLOUD,
};

export type MascotPose = keyof typeof POSES;

/** Returns the elephant as an SVG document. The app icon and splash screen use it too. */
export function buildMascotSvg(pose: MascotPose): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">${POSES[pose]}</svg>`;
}
