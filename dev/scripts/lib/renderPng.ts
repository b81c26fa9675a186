import { Resvg } from '@resvg/resvg-js';

/** Renders SVG elements that are drawn in a 100 × 100 coordinate system to a square PNG. */
export function renderPng(elements: string, sizePixels: number): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${elements}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePixels },
    font: { loadSystemFonts: false },
  });
  return renderer.render().asPng();
}
