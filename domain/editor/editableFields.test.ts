import { buildEvent } from '../../testing/contentRecords';
import { buildPlace, buildRedZone, buildSquare } from '../../testing/records';
import { EDITABLE_FIELD_SCHEMAS } from './editableFields';

const PARIS = { lat: 48.85, lon: 2.35 };

describe.each([
  ['places', buildPlace(PARIS), 'lat'],
  ['events', buildEvent(PARIS), 'lat'],
  ['redZones', buildRedZone({ polygon: buildSquare(PARIS) }), 'polygon'],
])('%s outside the bounds of the city', (kind, record, field) => {
  it('cannot be published', () => {
    const { error } = EDITABLE_FIELD_SCHEMAS[kind].safeParse({ ...record, active: true });

    expect(error.issues).toMatchObject([{ path: [field] }]);
  });

  it('can be unpublished', () => {
    expect(EDITABLE_FIELD_SCHEMAS[kind].safeParse({ ...record, active: false }).success).toBe(true);
  });
});
