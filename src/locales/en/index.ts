import type { fr } from '../fr';
import { common } from './common';
import { map } from './map';
import { onboarding } from './onboarding';
import { places } from './places';
import { zones } from './zones';

export const en: typeof fr = { common, map, onboarding, places, zones };
