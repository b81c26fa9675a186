import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';
import { Resvg } from '@resvg/resvg-js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { CHROMIUM_ARGS, findChromiumPath } from './chromium';
import { ROOT_DIRECTORY } from '../../dev/scripts/lib/paths';

const FRAME_WIDTH = 480;
const FRAME_HEIGHT = 960;
const NEUTRAL_CHROMA = 128;
/** Each Playwright worker is a process with its own browser. */
const VIDEO_PATH = path.join(ROOT_DIRECTORY, 'test-results', `camera-${process.pid}.y4m`);

/** Pass it to `test.use`, and open the phone with `permissions: ['camera']`. */
export const FAKE_CAMERA_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromiumPath(),
  args: [
    ...CHROMIUM_ARGS,
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ],
};

/** Sets what the camera sees from the next time that it starts. */
export async function setCameraImage(png: Buffer): Promise<void> {
  const { pixels } = new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_WIDTH}" height="${FRAME_HEIGHT}">
      <rect width="100%" height="100%" fill="#aaa"/>
      <image x="140" y="270" width="200" height="200" href="data:image/png;base64,${png.toString('base64')}"/>
    </svg>`,
  ).render();
  // The frame is greyscale, so the red channel of each RGBA pixel is its luma.
  const lumaPlane = pixels.filter((_, index) => index % 4 === 0);
  const chromaPlanes = Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA);
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await mkdir(path.dirname(VIDEO_PATH), { recursive: true });
  await writeFile(VIDEO_PATH, [header, lumaPlane, chromaPlanes]);
}

export async function decodeQrCode(png: Buffer): Promise<string | undefined> {
  // Without `wasmBinary`, the decoder is fetched from a CDN.
  const wasmFile = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });
  const [barcode] = await readBarcodes(png, { formats: ['QRCode'], tryInvert: false });
  return barcode?.text;
}
