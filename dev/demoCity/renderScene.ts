import path from 'node:path';

import sharp from 'sharp';

import type { SceneName } from './photos';

const PHOTO_WIDTH = 1170;

/** Returns the scene as a JPEG image. */
export function renderScene(sceneName: SceneName): Promise<Buffer> {
  return sharp(path.join(__dirname, 'scenes', `${sceneName}.svg`))
    .resize(PHOTO_WIDTH)
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
