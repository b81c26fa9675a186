/** Renders the app's icons from assets/logo.svg. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './lib/paths';
import { renderPng } from './lib/renderPng';

const ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
const LOGO = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');

const BACKGROUND = `
  <linearGradient id="teal" x2="0.7" y2="1">
    <stop stop-color="#0a8c81"/>
    <stop offset="1" stop-color="#063f45"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#teal)"/>
  <g fill="none" stroke="#ffffff" stroke-opacity="0.1" stroke-width="4.5">
    ${[10, 21, 32, 43].map((radius) => `<circle cx="92" cy="8" r="${radius}"/>`).join('')}
  </g>`;

function drawCentredLogo(scale: number): string {
  const margin = 50 * (1 - scale);
  return `<g transform="translate(${margin} ${margin}) scale(${scale})">${LOGO}</g>`;
}

function writeIcon(fileName: string, elements: string, sizePixels: number): void {
  writeFileSync(path.join(ASSETS_DIRECTORY, fileName), renderPng(elements, sizePixels));
}

writeIcon('icon.png', BACKGROUND + drawCentredLogo(0.64), 1024);
// Android's safe zone is a centred circle whose diameter is 61% of the image.
writeIcon('adaptive-icon.png', drawCentredLogo(0.44), 1024);
// Android masks the splash icon with a circle whose diameter is two thirds of the image.
writeIcon('splash-icon.png', drawCentredLogo(0.6), 1024);
writeIcon('notification-icon.png', drawCentredLogo(0.92), 96);
