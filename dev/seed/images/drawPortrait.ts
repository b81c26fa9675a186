import { PALETTES, type PaletteName } from './palettes';

const SKIN_COLOURS = {
  fair: { base: '#f8d9c4', shadow: '#e8b99e' },
  light: { base: '#f0c8a2', shadow: '#dba97f' },
  olive: { base: '#d9a577', shadow: '#c08858' },
  brown: { base: '#b57a4e', shadow: '#985f38' },
  dark: { base: '#845335', shadow: '#683d24' },
};

const HAIR_COLOURS = {
  black: '#211c1f',
  brown: '#56382a',
  auburn: '#9a4526',
  blond: '#d3a552',
  grey: '#9fa4ab',
};

const CENTRE_PARTING = 'M31 46Q27 19 50 19T69 46Q65 33 50 28Q35 33 31 46';
const SIDE_PARTING = 'M31 47Q26 19 50 19T69 47Q66 37 59 30Q48 39 34 39z';

/** Path data for the layers behind and in front of the face. */
const HAIR_STYLES = {
  short: { back: '', front: 'M32 45Q27 20 50 20T68 45L64 33Q50 29 36 33z' },
  quiff: { back: '', front: 'M32 45Q27 27 36 23Q46 12 66 19Q72 28 68 45L64 31Q50 35 38 30Q34 36 32 45' },
  bald: { back: '', front: 'M32 46Q29 36 35 30L35 40zM68 46Q71 36 65 30L65 40z' },
  curly: {
    back: 'M31 53a8 8 0 0 1-6-14a9 9 0 0 1 6-15a10 10 0 0 1 13-9a10 10 0 0 1 12 0a10 10 0 0 1 13 9a9 9 0 0 1 6 15a8 8 0 0 1-6 14z',
    front: 'M31 42Q28 20 50 20T69 42a8 8 0 0 1-7-9a8 8 0 0 1-12-2a8 8 0 0 1-12 2a8 8 0 0 1-7 9',
  },
  bob: { back: 'M27 42Q27 17 50 17T73 42L75 60Q75 67 66 67H34Q25 67 25 60z', front: SIDE_PARTING },
  long: {
    back: 'M28 42Q27 17 50 17T72 42Q73 56 77 68Q79 82 66 84H34Q21 82 23 68Q27 56 28 42',
    front: CENTRE_PARTING,
  },
  bun: { back: 'M41 17a9 8 0 1 1 18 0a9 8 0 1 1-18 0', front: CENTRE_PARTING },
};

/** `currentColor` is the hair colour. */
const DETAILS = {
  none: '',
  glasses: `<g fill="none" stroke="#26303a" stroke-width="1.2">
    <rect x="36.5" y="41" width="11.5" height="9" rx="3.8"/><rect x="52" y="41" width="11.5" height="9" rx="3.8"/>
    <path d="M48 44.5h4M32.5 43l4 1M67.5 43l-4 1"/></g>`,
  earrings: '<g fill="#f2c14e"><circle cx="32" cy="53" r="2.2"/><circle cx="68" cy="53" r="2.2"/></g>',
  beard: '<path fill="currentColor" d="M32.5 46Q32 70 50 70T67.5 46Q65 55 60 55Q50 50 40 55Q35 55 32.5 46"/>',
};

/** Drawn over the shoulders. `currentColor` is the neck's colour. */
const CLOTHING = {
  jumper: `<path fill="#ffffff" opacity="0.3" d="M38 74a12 11 0 0 0 24 0L57 72H43z"/>
    <path fill="currentColor" d="M42.5 72a7.5 9 0 0 0 15 0z"/>`,
  scrubs: `<path fill="#ffffff" opacity="0.3" d="M38 74L50 91L62 74L57 72H43z"/>
    <path fill="currentColor" d="M42.5 72L50 84L57.5 72z"/>`,
  jacket: `<path fill="#000000" opacity="0.22" d="M40 73L33 82L45 100H55L67 82L60 73z"/>
    <path fill="#ffffff" d="M42 70L39 74L47 100H53L61 74L58 70z"/>
    <path fill="currentColor" d="M43 69L50 81L57 69z"/>`,
};

export type PortraitStyle = {
  skin: keyof typeof SKIN_COLOURS;
  hair_style: keyof typeof HAIR_STYLES;
  hair_colour: keyof typeof HAIR_COLOURS;
  detail: keyof typeof DETAILS;
  clothing: keyof typeof CLOTHING;
  palette: PaletteName;
};

export function drawPortrait(style: PortraitStyle): string {
  const skin = SKIN_COLOURS[style.skin];
  const hair = HAIR_STYLES[style.hair_style];
  const hairColour = HAIR_COLOURS[style.hair_colour];
  const palette = PALETTES[style.palette];
  return `
    <rect width="100" height="100" fill="${palette.light}"/>
    <circle cx="50" cy="52" r="40" fill="${palette.accent}" opacity="0.25"/>
    <path fill="${hairColour}" d="${hair.back}"/>
    <path fill="${palette.dark}" d="M14 100Q15 80 32 76L43 72H57L68 76Q85 80 86 100z"/>
    <rect x="43" y="58" width="14" height="15" fill="${skin.shadow}"/>
    <g color="${skin.shadow}">${CLOTHING[style.clothing]}</g>
    <g fill="${skin.shadow}"><circle cx="32.5" cy="47" r="3.6"/><circle cx="67.5" cy="47" r="3.6"/></g>
    <path fill="${skin.base}" d="M33 40a17 17 0 0 1 34 0v7a17 20 0 0 1-34 0z"/>
    <path fill="${hairColour}" d="${hair.front}"/>
    <g color="${hairColour}">${DETAILS[style.detail]}</g>
    <g fill="#241c1c"><circle cx="42.5" cy="45.5" r="1.7"/><circle cx="57.5" cy="45.5" r="1.7"/></g>
    <g fill="none" stroke-width="1.3" stroke-linecap="round">
      <path stroke="${hairColour}" d="M39 40.5q3.5-2 7-.5M61 40.5q-3.5-2-7-.5"/>
      <path stroke="${skin.shadow}" d="M47.5 51.5q2.5 2 5 0"/>
    </g>
    <path fill="#ffffff" stroke="#a8483f" stroke-width="0.9" stroke-linejoin="round" d="M43.5 56.5q6.5 1.2 13 0q-1.5 5-6.5 5t-6.5-5z"/>`;
}
