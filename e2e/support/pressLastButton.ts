/** An open sheet can repeat the name of a button behind it, and comes later in the document. */
export function pressLastButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}
