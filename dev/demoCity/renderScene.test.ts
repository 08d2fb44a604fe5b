import sharp from 'sharp';

import { SCENE_NAMES } from './photos';
import { renderScene } from './renderScene';

it('renders a scene as a 1170 × 780 JPEG', async () => {
  const jpeg = await renderScene('terrace');

  expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 1170, height: 780 });
});

it.each(SCENE_NAMES)('renders %s in at most 200 KB', async (sceneName) => {
  const jpeg = await renderScene(sceneName);

  expect(jpeg.length).toBeLessThanOrEqual(200_000);
});
