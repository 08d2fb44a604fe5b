/** Renders every image under assets/. Run it with `npm run render-images`. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { drawPins } from './drawPins';

const PIXEL_RATIOS = [1, 2, 3];
const ILLUSTRATION_PIXEL_RATIO = 3;
const SVG_DENSITY = 72;
const PORTRAIT_FRAME = 'width="200" height="200" viewBox="0 4 200 200"';
/** A portrait's background extends past its square frame, so only the viewBox has to widen. */
const WIDE_PORTRAIT_FRAME = 'width="350" height="216" viewBox="-62 6 324 200"';

async function readSources(directory: string): Promise<{ name: string; svg: string }[]> {
  const sourceDirectory = path.join('assets/sources', directory);
  const fileNames = await readdir(sourceDirectory);
  return Promise.all(
    fileNames.map(async (fileName) => ({
      name: path.parse(fileName).name,
      svg: await readFile(path.join(sourceDirectory, fileName), 'utf8'),
    })),
  );
}

function rasterizeSvg(svg: string, pixelRatio: number): ReturnType<typeof sharp> {
  return sharp(Buffer.from(svg), { density: SVG_DENSITY * pixelRatio });
}

function formatPngName(name: string, pixelRatio: number): string {
  return pixelRatio === 1 ? `${name}.png` : `${name}@${pixelRatio}x.png`;
}

async function writeIllustration(name: string, svg: string): Promise<void> {
  await rasterizeSvg(svg, ILLUSTRATION_PIXEL_RATIO)
    .webp({ quality: 90 })
    .toFile(`assets/illustrations/${name}.webp`);
}

async function renderIllustrations(): Promise<void> {
  for (const { name, svg } of await readSources('illustrations')) {
    await writeIllustration(name, svg);
    if (name.startsWith('dog-')) {
      await writeIllustration(`${name}-wide`, svg.replace(PORTRAIT_FRAME, WIDE_PORTRAIT_FRAME));
    }
  }
}

async function renderAppImages(): Promise<void> {
  for (const { name, svg } of await readSources('app')) {
    for (const pixelRatio of name === 'logo' ? PIXEL_RATIOS : [1]) {
      const image = rasterizeSvg(svg, pixelRatio);
      // The App Store rejects an icon that has an alpha channel.
      if (name === 'icon') image.removeAlpha();
      await image.toFile(`assets/app/${formatPngName(name, pixelRatio)}`);
    }
  }
}

async function renderPins(): Promise<void> {
  for (const pixelRatio of PIXEL_RATIOS) {
    for (const { name, png } of drawPins(pixelRatio)) {
      await writeFile(`assets/pins/${formatPngName(name, pixelRatio)}`, png);
    }
  }
}

void Promise.all([renderIllustrations(), renderAppImages(), renderPins()]);
