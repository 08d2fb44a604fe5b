import type { ContentByKind, ContentKind } from '@domain/editor/contentKinds';

import { articleDefinition } from './articleDefinition';
import { eventDefinition } from './eventDefinition';
import type { KindDefinition } from './kindDefinition';
import { placeDefinition } from './placeDefinition';
import { promotionDefinition } from './promotionDefinition';
import { zoneDefinition } from './zoneDefinition';

export const KIND_DEFINITIONS: { [Kind in ContentKind]: KindDefinition<ContentByKind[Kind]> } = {
  places: placeDefinition,
  redZones: zoneDefinition,
  promotions: promotionDefinition,
  events: eventDefinition,
  infoArticles: articleDefinition,
};
