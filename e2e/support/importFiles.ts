/** Picks a file with `content` from the first step of the import screen. */
export async function selectImportFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choisir un fichier' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
