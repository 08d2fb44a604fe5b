import type { Coordinates } from '../../domain/geo/coordinates';
import type { RedZoneFields } from '../../domain/zones/redZone';
import { getFeaturePath } from './basemap';
import { createRectangle, getFeatureCenter } from './geometry';
import { CITY_RULES_URL } from './records';

const CANTONAL_RULES_URL = 'https://silgeneve.ch/legis/data/rsg_m3_45p01.htm';

const PARK_RULE = 'Les chiens n’y sont pas admis, même tenus en laisse. La signalisation sur place fait foi.';
const BEACH_RULE = 'Les plages et les bains publics sont interdits aux chiens, même tenus en laisse.';
const CEMETERY_RULE = 'Les cimetières sont interdits aux chiens, même tenus en laisse.';
const SCHOOL_RULE =
  'Les écoles et leurs préaux sont interdits aux chiens, même en dehors des heures de classe.';
const WILDLIFE_RULE =
  'Interdit aux chiens d’octobre à mars, pour la tranquillité de la faune. La signalisation sur place fait foi.';
export const PLAYGROUND_RULE =
  'Les places de jeux et les pataugeoires sont interdites aux chiens, même tenus en laisse.';

const WINTER_SEASON = { start: '10-01', end: '03-31' };

export function createZone(name: string, polygon: Coordinates[], ruleText: string): RedZoneFields {
  return { name, polygon, ruleText, exclusions: [], season: null, sourceUrl: CANTONAL_RULES_URL };
}

function createCityZone(name: string, polygon = getFeaturePath(name).slice(0, -1)): RedZoneFields {
  return { ...createZone(name, polygon, PARK_RULE), sourceUrl: CITY_RULES_URL };
}

function createCemeteryZone(name: string): RedZoneFields {
  return createZone(name, getFeaturePath(name).slice(0, -1), CEMETERY_RULE);
}

const PAQUIS_JETTY_OUTLINE = [
  { lat: 46.2112, lon: 6.1529 },
  { lat: 46.2104, lon: 6.1549 },
  { lat: 46.2103, lon: 6.1572 },
  { lat: 46.2099, lon: 6.1572 },
  { lat: 46.2097, lon: 6.1546 },
  { lat: 46.2102, lon: 6.1534 },
  { lat: 46.2108, lon: 6.1526 },
];

/** Real bans with schematic outlines, then fictional playgrounds and schools. */
export const NAMED_ZONES: RedZoneFields[] = [
  createCityZone('Parc Gourgas'),
  createCityZone('Parc Baud-Bovy'),
  createCityZone('Promenade du Pin'),
  createCityZone('Parc des Délices'),
  createCityZone('Parc de Bourgogne'),
  createCityZone('Jardin botanique'),
  {
    ...createCityZone('Parc Liotard'),
    ruleText: 'Les chiens n’y sont pas admis, même tenus en laisse, sauf dans l’espace de liberté clôturé.',
    exclusions: [{ polygon: createRectangle(getFeatureCenter('Parc Liotard'), 60, 44, 30) }],
  },
  createCityZone('Île Rousseau', createRectangle({ lat: 46.2058, lon: 6.1472 }, 66, 62, 35)),
  createCityZone('Jardin de la Paix', createRectangle({ lat: 46.2204, lon: 6.1281 }, 80, 60, 25)),
  createCityZone('Terrasse Agrippa-d’Aubigné', createRectangle({ lat: 46.2016, lon: 6.1494 }, 56, 30, -20)),
  createCityZone('Sentier des Saules', createRectangle({ lat: 46.20279, lon: 6.12722 }, 260, 30, 17)),
  createCityZone('Jetée des Pâquis', PAQUIS_JETTY_OUTLINE),
  {
    ...createCityZone('Plage des Eaux-Vives', createRectangle({ lat: 46.2112, lon: 6.1686 }, 400, 50, 37)),
    ruleText: BEACH_RULE,
  },
  createZone('Baby-Plage', createRectangle({ lat: 46.2087, lon: 6.1635 }, 110, 40, 34), BEACH_RULE),
  createZone('Genève-Plage', createRectangle({ lat: 46.2142, lon: 6.1731 }, 240, 70, 55), BEACH_RULE),
  createZone('Plage du Reposoir', createRectangle({ lat: 46.235, lon: 6.1508 }, 180, 46, 81), BEACH_RULE),
  createZone('Plage de la Bécassine', createRectangle({ lat: 46.274, lon: 6.1674 }, 190, 70, 79), BEACH_RULE),
  createZone(
    'Plage de Port-Choiseul',
    createRectangle({ lat: 46.2905, lon: 6.1695 }, 240, 90, 73),
    BEACH_RULE,
  ),
  createZone(
    'Jardin botanique alpin',
    createRectangle({ lat: 46.2298, lon: 6.0842 }, 210, 160, -25),
    PARK_RULE,
  ),
  createCemeteryZone('Cimetière des Rois'),
  createCemeteryZone('Cimetière de Saint-Georges'),
  {
    ...createZone(
      'Berges du Rhône',
      createRectangle({ lat: 46.1944, lon: 6.098 }, 560, 240, -10),
      WILDLIFE_RULE,
    ),
    season: WINTER_SEASON,
  },
  {
    ...createZone(
      'Vallon de l’Allondon',
      createRectangle({ lat: 46.208, lon: 5.998 }, 2400, 500, 80),
      WILDLIFE_RULE,
    ),
    season: WINTER_SEASON,
  },
  {
    ...createZone(
      'Vignoble de Bernex',
      createRectangle({ lat: 46.1685, lon: 6.068 }, 700, 380, 30),
      'Les vignes sont fermées au public, et donc aux chiens, de la fin août à la fin des vendanges.',
    ),
    season: { start: '08-27', end: '10-31' },
    sourceUrl: null,
  },
  createZone(
    'Place de jeux des Marmottes',
    createRectangle({ lat: 46.2139, lon: 6.1508 }, 60, 44, 80),
    PLAYGROUND_RULE,
  ),
  createZone(
    'Place de jeux du Petit-Train',
    createRectangle({ lat: 46.1855, lon: 6.1372 }, 62, 48, 5),
    PLAYGROUND_RULE,
  ),
  createZone(
    'Pataugeoire des Rainettes',
    createRectangle({ lat: 46.1912, lon: 6.1508 }, 58, 42, 20),
    PLAYGROUND_RULE,
  ),
  createZone(
    'École des Hirondelles',
    createRectangle({ lat: 46.2012, lon: 6.1665 }, 100, 66, -8),
    SCHOOL_RULE,
  ),
  createZone(
    'École du Vieux-Cèdre',
    createRectangle({ lat: 46.2138, lon: 6.1328 }, 90, 60, -40),
    SCHOOL_RULE,
  ),
  createZone(
    'École des Trois-Noyers',
    createRectangle({ lat: 46.1918, lon: 6.1442 }, 90, 62, 75),
    SCHOOL_RULE,
  ),
];
