import fc from 'fast-check';

import { createSearchIndex } from './searchIndex';

const STREET_LABELS = [
  'Avenue de Champel',
  'Boulevard Carl-Vogt',
  'Chemin du Petit-Saconnex',
  'Quai du Mont-Blanc',
  'Rue de Carouge',
  'Rue de Genève',
  'Rue de Lancy',
  'Rue de la Servette',
  'Rue de l’École-de-Médecine',
  'Rue de Saint-Jean',
  'Rue du 31-Décembre',
  'Rue du Rhône',
  'Rue du Stand',
];

function buildResult(label, kind = 'street', detail = '') {
  return { kind, label, detail, lat: 46.2, lon: 6.14, placeId: null };
}

function buildIndex(otherResults = []) {
  const index = createSearchIndex();
  for (const result of [...STREET_LABELS.map((label) => buildResult(label)), ...otherResults]) {
    index.setEntry(result.label, result);
  }
  return index;
}

function searchLabels(index, query) {
  return index.search(query).map(({ label }) => label);
}

it.each([
  ['RUE DU RHONE', 'Rue du Rhône'],
  ['ecole de medecine', 'Rue de l’École-de-Médecine'],
  ['mont blanc', 'Quai du Mont-Blanc'],
  ['montblanc', 'Quai du Mont-Blanc'],
  ['av. de Champel', 'Avenue de Champel'],
  ['bd carl vogt', 'Boulevard Carl-Vogt'],
  ['ch. du petit saconnex', 'Chemin du Petit-Saconnex'],
  ['rue st-jean', 'Rue de Saint-Jean'],
  ['servete', 'Rue de la Servette'],
  ['rue du rhnoe', 'Rue du Rhône'],
  ['12bis, rue du Rhône', 'Rue du Rhône'],
  ['Rue du Rhône 12, 1204 Genève', 'Rue du Rhône'],
  ['rue du stand geneve', 'Rue du Stand'],
  ['rue de genève', 'Rue de Genève'],
  ['rue du 31 decembre', 'Rue du 31-Décembre'],
  ['avenue de carouge', 'Rue de Carouge'],
  ['rue de la se', 'Rue de la Servette'],
  ['champ', 'Avenue de Champel'],
])('ranks first, for "%s", %s', (query, expected) => {
  expect(searchLabels(buildIndex(), query)[0]).toBe(expected);
});

it('returns only the streets of the typed street type when one matches', () => {
  const index = buildIndex([buildResult('Route de Lancy')]);

  expect(searchLabels(index, 'rte de lancy')).toEqual(['Route de Lancy']);
});

it('ranks a commune above the street named after it', () => {
  const index = buildIndex([buildResult('Carouge', 'commune')]);

  expect(searchLabels(index, 'carouge')).toEqual(['Carouge', 'Rue de Carouge']);
});

it('ranks a street, then the place at the typed number, then its other places', () => {
  const index = buildIndex([
    buildResult('Le Tilleul', 'place', 'Rue du Stand 3'),
    buildResult('Chez Margot', 'place', 'Rue du Stand 40'),
  ]);

  expect(searchLabels(index, 'rue du stand 40')).toEqual(['Rue du Stand', 'Chez Margot', 'Le Tilleul']);
});

it.each(['Rue du Stand 40, 1204 Genève', 'rue du stand 40 geneve'])(
  'ignores the locality of "%s" for the street',
  (query) => {
    const index = buildIndex([
      buildResult('Le Tilleul', 'place', 'Rue du Stand 3, 1204 Genève'),
      buildResult('Chez Margot', 'place', 'Rue du Stand 40'),
    ]);

    expect(searchLabels(index, query)).toEqual(['Rue du Stand', 'Chez Margot', 'Le Tilleul']);
  },
);

it('ranks first the homonym in the typed locality', () => {
  const index = createSearchIndex();
  index.setEntry('1', buildResult('Chemin des Vignes', 'street', 'Secteur Onex'));
  index.setEntry('2', buildResult('Chemin des Vignes', 'street', 'Secteur Bernex'));

  expect(index.search('ch. des vignes, Bernex')[0].detail).toBe('Secteur Bernex');
});

it('drops a street that has the name and the position of a place', () => {
  const index = createSearchIndex();
  index.setEntry('1', buildResult('Parc La-Grange'));
  index.setEntry('2', buildResult('Parc La Grange', 'place'));

  expect(index.search('grange').map(({ kind }) => kind)).toEqual(['place']);
});

it('returns 8 results at most', () => {
  expect(buildIndex().search('rue')).toHaveLength(8);
});

it.each(['xylophone', '?!', ''])('finds nothing for "%s"', (query) => {
  expect(buildIndex().search(query)).toEqual([]);
});

it('does not match the previous label of a replaced entry', () => {
  const index = buildIndex();

  index.setEntry('Rue du Stand', buildResult('Rue des Tireuses'));

  expect([searchLabels(index, 'stand'), searchLabels(index, 'tireuses')]).toEqual([[], ['Rue des Tireuses']]);
});

it('answers any text with 8 results at most', () => {
  const index = buildIndex();

  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 100 }), (query) => {
      expect(index.search(query).length).toBeLessThanOrEqual(8);
    }),
    { seed: 1 },
  );
});
