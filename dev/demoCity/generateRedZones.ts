import { cityConfig } from '../../domain/cityConfig';
import type { RedZone, RedZoneFields } from '../../domain/zones/redZone';
import { createRectangle, isInWater, movePosition } from './geometry';
import { createZone, NAMED_ZONES, PLAYGROUND_RULE } from './namedZones';
import { createRandom, type Random } from './random';
import { createSlug, DEFAULT_NOW } from './records';

interface RedZoneOptions {
  /** Beyond the named zones, playgrounds are scattered at random, without regard to places. */
  zoneCount?: number;
  seed?: number;
  now?: number;
}

function generatePlayground(random: Random): RedZoneFields {
  const center = movePosition(
    cityConfig.center,
    random.getNumber(200, 7000),
    random.getNumber(0, 2 * Math.PI),
  );
  if (isInWater(center)) {
    return generatePlayground(random);
  }
  const polygon = createRectangle(
    center,
    random.getNumber(30, 110),
    random.getNumber(20, 70),
    random.getNumber(0, 180),
  );
  return createZone('Place de jeux', polygon, PLAYGROUND_RULE);
}

/** Returns the demo city's red zones. The same options always give the same records. */
export function generateRedZones({
  zoneCount = NAMED_ZONES.length,
  seed = 1,
  now = DEFAULT_NOW,
}: RedZoneOptions = {}): RedZone[] {
  const random = createRandom(seed);
  return Array.from({ length: zoneCount }, (_, index) => {
    const namedZone = NAMED_ZONES[index];
    return {
      ...(namedZone ?? generatePlayground(random)),
      id: namedZone ? createSlug(namedZone.name) : `place-de-jeux-${index}`,
      active: true,
      updatedAt: now,
      editVersion: 0,
    };
  });
}
