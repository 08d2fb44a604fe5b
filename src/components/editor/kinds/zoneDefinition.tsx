import type { ReactNode } from 'react';

import type { RedZone } from '@domain/zones/redZone';

import { FormTextField } from '@/components/forms/FormTextField';
import { formatZonePeriod } from '@/components/zones/zoneTexts';
import { translate } from '@/locales/translate';

import { SourceUrlField } from '../fields/OptionalTextField';
import { SeasonField } from '../fields/SeasonField';
import { ShapeField } from '../fields/ShapeField';
import type { KindDefinition } from './kindDefinition';

const APPEARANCE = { icon: 'ban-outline', tone: 'red' } as const;

function ZoneFields(): ReactNode {
  return (
    <>
      <FormTextField name="name" label={translate('editor.fields.name')} />
      <ShapeField />
      <FormTextField name="ruleText" label={translate('editor.fields.ruleText')} multiline />
      <SeasonField />
      <SourceUrlField />
    </>
  );
}

export const zoneDefinition: KindDefinition<RedZone> = {
  ...APPEARANCE,
  summarize(zones) {
    const total = translate('editor.home.activeZones', { count: zones.length });
    const count = zones.filter(({ season }) => season !== null).length;
    return count === 0 ? total : translate('editor.home.seasonalZones', { total, count });
  },
  describe: (zone) => ({ ...APPEARANCE, title: zone.name, subtitle: formatZonePeriod(zone) }),
  createValues: () => ({
    name: '',
    polygon: [],
    exclusions: [],
    ruleText: '',
    season: null,
    sourceUrl: null,
  }),
  getErrorMessages: () => ({}),
  Fields: ZoneFields,
};
