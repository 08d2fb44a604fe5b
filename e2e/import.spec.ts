import { createId } from '../testing/emulator/admin';
import { createUser, openAppAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import { selectImportFile } from './support/importFiles';

test('an editor maps the columns of a CSV file and imports its valid row', async ({ page, device }) => {
  const placeName = `Buvette ${createId()}`;
  const csv = `écriteau;latitude;longitude\n${placeName};46,2712;6,1231\nSans position;;`;
  await openAppAs(device, await createUser({ isEditor: true }), '/editor/import');

  await selectImportFile(page, 'buvettes.csv', csv);
  await expect(page.getByText('Import impossible en l’état')).toBeVisible();
  await page.getByRole('radio', { name: 'Bar' }).click();
  await page.getByRole('button', { name: 'Nom Aucune colonne' }).click();
  await page.getByRole('radio', { name: 'écriteau' }).click();
  await page.getByRole('button', { name: 'Actualiser l’aperçu' }).click();
  await page.getByRole('button', { name: 'Importer 1 fiche' }).click();

  await expect(page.getByRole('heading', { name: 'Import terminé' })).toBeVisible();
  await expect(page.getByText('Les coordonnées manquent.')).toBeVisible();
  await page.getByRole('button', { name: 'Voir la liste' }).click();
  await page.getByPlaceholder('Rechercher').last().fill(placeName);
  await expect(page.getByRole('button', { name: placeName })).toBeVisible();
});
