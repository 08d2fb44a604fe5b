import { layOutLabels } from './labels';
import { areBoxesOverlapping } from './projection';

function getLabelTexts(zoom) {
  return layOutLabels(zoom).map(({ text }) => text);
}

it.each([12, 14, 15, 17])('lays out no overlapping labels at zoom %i', (zoom) => {
  const labels = layOutLabels(zoom);

  const overlappingLabels = labels.filter((label, index) =>
    labels
      .slice(0, index)
      .flatMap(({ collisionBoxes }) => collisionBoxes)
      .some((box) => label.collisionBoxes.some((other) => areBoxesOverlapping(box, other))),
  );

  expect(overlappingLabels).toEqual([]);
});

it('names streets and parks at zoom 15', () => {
  expect(getLabelTexts(15)).toEqual(expect.arrayContaining(['Rue de Carouge', 'Parc des Bastions']));
});

it('names no street or park at zoom 14', () => {
  expect(getLabelTexts(14).filter((text) => /^(Rue|Parc) /.test(text))).toEqual([]);
});

it('names a district once', () => {
  expect(getLabelTexts(14).filter((text) => text === 'PLAINPALAIS')).toHaveLength(1);
});
