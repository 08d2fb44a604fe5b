import { FICTIONAL_PARKS } from './fictionalParks';
import { createRectangle, isInPark, isInWater } from './geometry';
import { OFF_LEASH_AREAS } from './offLeashAreas';
import { createRandom } from './random';

const random = createRandom(1);

/** Outlines for the parks that the basemap lacks, so that their pins stand on a lawn in the tiles. */
export const SMALL_PARK_OUTLINES = [...FICTIONAL_PARKS, ...OFF_LEASH_AREAS]
  .filter((park) => !isInPark(park))
  .map((park) =>
    createRectangle(park, random.getNumber(70, 105), random.getNumber(50, 75), random.getNumber(0, 180)),
  )
  .filter((outline) => !outline.some(isInWater));
