/** An export prefixes such text with an apostrophe. Apostrophes match too, so that removing one is lossless. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
