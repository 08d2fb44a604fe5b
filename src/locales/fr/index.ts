import { common } from './common';
import { map } from './map';
import { onboarding } from './onboarding';
import { places } from './places';
import { zones } from './zones';

export const fr = { common, map, onboarding, places, zones };
