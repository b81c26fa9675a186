import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { renderPng } from '../../scripts/lib/renderPng';
import { readSeedFile } from '../readSeedFile';
import { drawLogo } from './drawLogo';
import { drawPortrait } from './drawPortrait';

const SIZE_PIXELS = 256;

/** Writes each logo and portrait as a PNG. Returns the file names by company or speaker name. */
export async function writeImages(outputDirectory: string): Promise<Map<string, string>> {
  const images = [
    ...readSeedFile('logos').map((row) => ({ name: row.name, elements: drawLogo(row) })),
    ...readSeedFile('portraits').map((row) => ({ name: row.name, elements: drawPortrait(row) })),
  ];
  const fileNames = new Map<string, string>();
  for (const [index, { name, elements }] of images.entries()) {
    const fileName = `image-${index}.png`;
    await writeFile(path.join(outputDirectory, fileName), renderPng(elements, SIZE_PIXELS));
    fileNames.set(name, fileName);
  }
  return fileNames;
}
