import { applyImportContract, previewImportContract } from '../../domain/import/importContracts';
import { createUser, openAppAs } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { selectImportFile } from '../support/importFiles';

const CSV = `nom;catégorie;adresse;latitude;longitude;opening_hours
Café de l’Exemple;restaurant;Rue des Bains 10;46,1996;6,1382;May-Sep Mo-Su 10:00-22:00
Bar du Modèle;bar;Rue de Berne 20;46,2109;6,1462;
Buvette à l’Envers;bar;Quai Wilson 3;6,1512;46,2141;
Chez Personne;fleuriste;Rue Verte 2;46,1951;6,1441;
Bar du Modèle;bar;Rue de Berne 20;46,2109;6,1462;`;

test.beforeEach(async ({ device }) => {
  await openAppAs(device, await createUser({ isEditor: true }), '/editor/import');
});

test('captures rejected files', async ({ page }) => {
  await captureWithText(page, 'Choisir un fichier', 'import-start');
  await selectImportFile(page, 'cadastre.csv', 'x'.repeat(6_000_000));
  await captureWithText(page, 'Ce fichier dépasse', 'import-too-large');
  await selectImportFile(page, 'adresses.csv', 'nom;adresse\nCafé de l’Exemple;Rue des Bains 10');
  await captureWithText(page, 'Import impossible', 'import-rejected');
});

test('captures preview in progress, then failed', async ({ page }) => {
  const previewRoute = new Promise((resolve) => void page.route(`**/${previewImportContract.name}`, resolve));
  await selectImportFile(page, 'Restaurants_et_terrasses_du_canton_de_Genève_2027_version_finale.csv', CSV);
  await captureWithText(page, 'Analyse en cours', 'import-loading');
  await (await previewRoute).abort();
  await captureWithText(page, 'Réessayer', 'import-error');
});

test('captures preview and job', async ({ page, device }) => {
  await selectImportFile(page, 'terrasses-2027.csv', CSV);
  await captureWithText(page, 'Premières fiches', 'import-preview');
  await page.getByRole('radio', { name: 'À revoir' }).click();
  await captureWithText(page, 'Ligne 4', 'import-problems');
  await page.getByRole('radio', { name: 'Réglages' }).click();
  await captureWithText(page, 'Catégorie par défaut', 'import-options');
  await page.getByRole('button', { name: 'Adresse adresse' }).click();
  await captureWithText(page, 'Dans quelle colonne', 'import-columns');
  await page.getByRole('button', { name: 'Fermer' }).click({ position: { x: 10, y: 10 } });
  await captureScreen(page, 'import-mapping');

  await device.setOffline(true);
  await page.getByRole('button', { name: 'Importer 2 fiches' }).click();
  await captureWithText(page, 'Connexion nécessaire', 'import-interrupted');
  await device.setOffline(false);

  // The slice is intercepted, so that the demo city of the other screenshots stays unchanged.
  const sliceRoute = new Promise((resolve) => void page.route(`**/${applyImportContract.name}`, resolve));
  await page.getByRole('button', { name: 'Reprendre l’import' }).click();
  await captureWithText(page, 'Import en cours', 'import-progress');
  const counts = { new: 2, changed: 0, unchanged: 0, refused: 0 };
  await (await sliceRoute).fulfill({ json: { result: { counts, refusals: [] } } });
  await captureWithText(page, 'Import terminé', 'import-summary');
});
