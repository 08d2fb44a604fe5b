import { generatePlaces } from '../demoCity/generatePlaces';
import { generateRedZones } from '../demoCity/generateRedZones';
import { getScenePhotoId, SCENE_NAMES } from '../demoCity/photos';
import { renderScene } from '../demoCity/renderScene';
import type { SeedContext } from './context';
import { writeRecords } from './writeRecords';

export async function seedPhotos(context: SeedContext): Promise<string> {
  const photos = await Promise.all(
    SCENE_NAMES.map(async (sceneName) => ({
      id: getScenePhotoId(sceneName),
      ownerId: null,
      jpeg: await renderScene(sceneName),
      createdAt: context.now,
    })),
  );
  await writeRecords(context, 'photos', photos);
  return `${photos.length} photos`;
}

export async function seedRedZones(context: SeedContext): Promise<string> {
  const zones = generateRedZones({ now: context.now });
  await writeRecords(context, 'redZones', zones);
  return `${zones.length} red zones`;
}

export async function seedPlaces(context: SeedContext): Promise<string> {
  const places = generatePlaces({ now: context.now });
  await writeRecords(context, 'places', places);
  return `${places.length} places`;
}
