import { getPhotoPath } from '../../domain/photos/photoPath';

/** Each name is that of an SVG file in the scenes directory. */
export const SCENE_NAMES = [
  'terrace',
  'diningRoom',
  'waterBowl',
  'barCounter',
  'parkPath',
  'enclosure',
  'shore',
] as const;

export type SceneName = (typeof SCENE_NAMES)[number];

const PHOTO_ID_LENGTH = 20;

export function getScenePhotoId(sceneName: SceneName): string {
  return sceneName.padEnd(PHOTO_ID_LENGTH, '0');
}

export function getScenePhotoPaths(...sceneNames: SceneName[]): string[] {
  return sceneNames.map((sceneName) => getPhotoPath(getScenePhotoId(sceneName)));
}
