import { toLookupKey } from '../columns/columnMapping';

/** Returns a parser of the values that key `synonyms`, each with its comma-separated other spellings. */
export function createEnumParser<Value extends string>(
  synonyms: Record<Value, string>,
): (text: string) => Value | undefined {
  const valuesByKey = new Map<string, Value>();
  for (const value of Object.keys(synonyms) as Value[]) {
    for (const spelling of [value, ...synonyms[value].split(',')]) {
      valuesByKey.set(toLookupKey(spelling), value);
    }
  }
  return (text) => valuesByKey.get(toLookupKey(text));
}

const parseAnswer = createEnumParser({
  yes: 'oui, o, y, vrai, true, 1, x',
  no: 'non, n, faux, false, 0',
  unknown: '?, inconnu, n/a, nc, à confirmer, null',
});

/** Returns null for an answer such as "?" or "inconnu". */
export function parseBoolean(text: string): boolean | null | undefined {
  // The lookup drops symbols, so a check mark or a cross would otherwise be read as "?".
  const answer = parseAnswer(text.replace(/^[✓✔✅☑].*/, 'yes').replace(/^[✗✘✕✖❌].*/, 'no'));
  return answer === undefined ? undefined : { yes: true, no: false, unknown: null }[answer];
}

/** Returns false for a ban, true for an admission, and undefined for any other text. */
export function parseDogAccess(text: string): boolean | undefined {
  const key = toLookupKey(text);
  if (/^(interdit|refus|non(autoris|admis|accept)|forbidden|not(allowed|permitted))/.test(key)) {
    return false;
  }
  return /^(autoris|admis|accept|tenu|enlaisse|(un)?leashed|designated|allowed)/.test(key)
    ? true
    : (parseBoolean(text) ?? undefined);
}

/** Accepts a decimal comma, and thousands separated by spaces, apostrophes, or several points or commas. */
export function parseNumber(text: string): number | undefined {
  const compact = text
    .replace(/[−–]/, '-')
    .replace(/[\s'’°]/g, '')
    .replace(/^([-+]?\d{1,3})([.,])(\d{3})\2(\d{3})(?=$|(?!\2)[.,])/, '$1$3$4')
    .replace(',', '.');
  return /^[-+]?\d+(\.\d+)?(e[-+]?\d+)?$/i.test(compact) ? Number(compact) : undefined;
}

/** Keeps the first of several numbers, and separates its digit groups with spaces. */
export function parsePhone(text: string): string | undefined {
  const [firstNumber = ''] = text.split(/[;,]/);
  const phone = firstNumber
    .replace(/^[\p{L}\s.:]+/u, '')
    .replace('(0)', ' ')
    .replace(/[\s./()-]+/g, ' ')
    .trim();
  // A spreadsheet that takes "0223101234" or "+41223101234" for a number drops its first character.
  return /^[1-9](\d{8}|\d{10})$/.test(phone) ? undefined : phone || undefined;
}

export function parseUrl(text: string): string {
  return text.startsWith('www.') ? `https://${text}` : text;
}
