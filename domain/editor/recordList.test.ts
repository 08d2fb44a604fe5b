import { createRecordSearch, mergeRecordLists } from './recordList';

describe('mergeRecordLists', () => {
  it.each([
    [2, 1, true],
    [1, 2, false],
  ])(
    'keeps the newer of published version %i and unpublished version %i',
    (published, unpublished, active) => {
      const records = mergeRecordLists(
        [{ id: 'a', active: true, editVersion: published }],
        [{ id: 'a', active: false, editVersion: unpublished }],
      );

      expect(records).toEqual([{ id: 'a', active, editVersion: 2 }]);
    },
  );
});

describe('createRecordSearch', () => {
  const searchNames = createRecordSearch(['Zinc du Rhône', 'Étoile', 'Café du Rhône'], String);

  it('lists all records alphabetically for a blank query', () => {
    expect(searchNames(' ')).toEqual(['Café du Rhône', 'Étoile', 'Zinc du Rhône']);
  });

  it('requires every word, in any order, case and accent', () => {
    expect(searchNames('RHONE cafe')).toEqual(['Café du Rhône']);
  });
});
