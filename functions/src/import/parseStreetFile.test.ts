import { buildCsv } from '../../../testing/importFiles';
import { parseStreetFile } from './parseStreetFile';

const DISTRICT = { kind: 'district', label: 'Plainpalais', detail: '', lat: 46.2, lon: 6.14 };

function parseStreets(...rows) {
  return parseStreetFile(buildCsv('nom;lat;lon', ...rows), [DISTRICT]);
}

it.each([
  ['Chemin Élise-DUPRÉ-MARTIN', 'Chemin Élise-Dupré-Martin'],
  ["RUE DE L'ANCIEN-MOULIN", 'Rue de l’Ancien-Moulin'],
  ["Allée de l'ONU", 'Allée de l’ONU'],
  ['Place Henri-IV', 'Place Henri-IV'],
])('writes "%s" as "%s"', async (name, label) => {
  expect((await parseStreets(`${name};46.2;6.14`)).records).toMatchObject([{ label }]);
});

it('merges the segments of a street and keeps a distant homonym', async () => {
  const { records } = await parseStreets(
    'Rue Neuve;46.2;6.14',
    'Rue Neuve;46.201;6.14',
    'Rue Neuve;46.3;6.14',
  );

  expect(records).toMatchObject([
    { lat: 46.2, detail: 'Secteur Plainpalais' },
    { lat: 46.3, detail: '' },
  ]);
});

it('refuses a street that is still to be named', async () => {
  expect((await parseStreets('À dénommer 4;46.2;6.14')).refusals).toMatchObject([{ cause: 'missingValue' }]);
});
