import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { ROOT_DIRECTORY } from '../../dev/processes/childProcesses';
import { getLaunchOptions } from './chromium';

const FRAME = { width: 640, height: 480 };
const VIDEO_PATH = path.join(ROOT_DIRECTORY, 'test-results', 'fakeCamera.y4m');

/** For `test.use`: the camera is allowed, and shows the video that `pointCameraAtQrCode` writes. */
export const FAKE_CAMERA_OPTIONS = {
  permissions: ['camera'],
  launchOptions: getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
};

/** Makes the code that `page` shows in My QR the camera's picture. Call it before opening the scanner. */
export async function pointCameraAtQrCode(page) {
  const screenshot = await page.getByRole('img', { name: 'Votre code QR' }).screenshot();
  const lumaPlane = await sharp(screenshot)
    .resize({ ...FRAME, fit: 'contain', background: 'white' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const neutralChromaPlanes = Buffer.alloc(lumaPlane.length / 2, 128);
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;

  await mkdir(path.dirname(VIDEO_PATH), { recursive: true });
  await writeFile(VIDEO_PATH, Buffer.concat([Buffer.from(header), lumaPlane, neutralChromaPlanes]));
}
