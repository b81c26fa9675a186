import { PALETTES, type PaletteName } from './palettes';

function repeatAroundCentre(count: number, element: string, startDegrees = 0): string {
  const angles = Array.from({ length: count }, (_, index) => startDegrees + (index * 360) / count);
  return angles.map((angle) => `<g transform="rotate(${angle} 50 50)">${element}</g>`).join('');
}

function drawShape(pathData: string): string {
  return `<path d="${pathData}" fill-rule="evenodd"/>`;
}

function drawLine(pathData: string): string {
  return `<path d="${pathData}" fill="none" stroke="currentColor" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawCircle(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}"/>`;
}

const PETAL = drawShape('M50 47Q35 33 50 18Q65 33 50 47');
const BLADE = drawShape('M52 48V20a28 28 0 0 1 20 9z');

/** Each mark has a main layer and an accent layer. */
const MARKS = {
  blossom: [drawCircle(50, 50, 12), repeatAroundCentre(8, drawCircle(50, 26, 6.5))],
  petals: [repeatAroundCentre(3, PETAL), repeatAroundCentre(3, PETAL, 60)],
  turbine: [repeatAroundCentre(3, BLADE), repeatAroundCentre(3, BLADE, 60)],
  leaves: [drawShape('M47 76Q40 30 77 23Q82 66 47 76'), drawShape('M41 76Q20 70 22 43Q40 50 41 76')],
  waves: [drawLine('M24 35q13-11 26 0t26 0M24 65q13-11 26 0t26 0'), drawLine('M24 50q13-11 26 0t26 0')],
  peaks: [drawShape('M18 72L44 25L70 72H56L44 50L32 72z'), drawShape('M57 40L61 33L83 72H75z')],
  gem: [drawShape('M21 46H79L50 78z'), drawShape('M34 26H66L79 42H21z')],
  wing: [
    drawShape('M20 28Q62 28 80 50L44 46Q26 42 20 28'),
    drawShape('M30 50L76 55Q62 62 54 76Q52 62 30 50'),
  ],
  drop: [drawShape('M50 19Q72 45 72 58a22 22 0 0 1-44 0Q28 45 50 19'), drawLine('M61 57a11 11 0 0 1-10 12')],
  sunrise: [drawLine('M24 63H76M36 75H64'), drawShape('M25 54a25 27 0 0 1 50 0z')],
  arches: [drawLine('M25 72V52a25 25 0 0 1 50 0V72'), drawLine('M39 72V52a11 11 0 0 1 22 0V72')],
  cube: [drawShape('M24 38L48 52V80L24 66zM76 38L52 52V80L76 66z'), drawShape('M50 20L74 34L50 48L26 34z')],
  orbit: [drawLine('M74 50A24 24 0 1 1 50 26') + drawCircle(50, 50, 9), drawCircle(68, 32, 8)],
  shield: [drawShape('M50 20L75 29V50Q75 70 50 81Q25 70 25 50V29z'), drawLine('M39 50L47 58L62 42')],
  stars: [
    drawShape('M44 28Q48 50 70 54Q48 58 44 80Q40 58 18 54Q40 50 44 28'),
    drawShape('M69 19Q71 29 81 31Q71 33 69 43Q67 33 57 31Q67 29 69 19'),
  ],
  bars: [drawLine('M29 72V60M43 72V50M57 72V40'), drawLine('M71 72V28')],
  chevrons: [drawLine('M29 30L48 50L29 70'), drawLine('M53 30L72 50L53 70')],
  smile: [drawShape('M23 48H77a27 27 0 0 1-54 0'), drawCircle(37, 33, 7) + drawCircle(63, 33, 7)],
  tiles: [
    repeatAroundCentre(2, drawShape('M48 48H23V23a25 25 0 0 1 25 25')),
    repeatAroundCentre(2, drawCircle(64.5, 35.5, 12.5)),
  ],
};

export type LogoStyle = { mark: keyof typeof MARKS; palette: PaletteName; background: 'dark' | 'light' };

export function drawLogo({ mark, palette, background }: LogoStyle): string {
  const colours = PALETTES[palette];
  const mainColour = background === 'dark' ? '#ffffff' : colours.dark;
  const [mainLayer, accentLayer] = MARKS[mark];
  return `
    <rect width="100" height="100" fill="${colours[background]}"/>
    <g fill="${mainColour}" color="${mainColour}">${mainLayer}</g>
    <g fill="${colours.accent}" color="${colours.accent}">${accentLayer}</g>`;
}
