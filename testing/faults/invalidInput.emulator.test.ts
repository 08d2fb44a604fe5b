import { insertUser } from '../emulator/admin';
import { CALLABLE_NAMES, runCallable } from '../emulator/inProcessFunctions';
import { OPTIONAL_FIELDS, VALID_INPUTS } from './callableInputs';

const OVERSIZED_TEXT = 'a'.repeat(11 * 1024 * 1024);
const PATH_LIKE_TEXTS = ['../users/camille', 'users/camille', '..', '__name__'];
const IDENTIFIER_PATH = /(^id|Id|Ids\.\d+|photos\.\d+|token|cursor|email)$/;

let editor;

beforeEach(async () => {
  editor = await insertUser({ isEditor: true });
});

/** Returns each field of `value` at any depth, as its list of keys and its value. */
function listFields(value, parentKeys = []) {
  return Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, child]) => [
    { keys: [...parentKeys, key], value: child },
    ...listFields(child, [...parentKeys, key]),
  ]);
}

function replaceField(value, [key, ...childKeys], replacement) {
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = childKeys.length === 0 ? replacement : replaceField(value[key], childKeys, replacement);
  return copy;
}

/** An error that is not an `HttpsError` reaches the caller as "internal". */
async function getResultCode(name, input) {
  try {
    await runCallable(name, editor, input);
    return 'ok';
  } catch (error) {
    return error.httpErrorCode === undefined ? `internal: ${error.message}` : error.code;
  }
}

/** Calls `name` once for each replacement of each field, and returns the outcomes as "path code". */
async function callWithReplacements(name, getReplacements) {
  const outcomes = [];
  for (const input of VALID_INPUTS[name]) {
    for (const { keys, value } of listFields(input)) {
      for (const replacement of getReplacements(value, keys.join('.'))) {
        outcomes.push(
          `${keys.join('.')} ${await getResultCode(name, replaceField(input, keys, replacement))}`,
        );
      }
    }
  }
  return outcomes;
}

async function listUnrejectedFields(name, getReplacements) {
  const outcomes = await callWithReplacements(name, getReplacements);
  return outcomes.filter((outcome) => !outcome.endsWith(' invalid-argument'));
}

function getOversizedValues(value) {
  if (Array.isArray(value)) {
    return [Array(10_000).fill(value[0] ?? {})];
  }
  return { string: [OVERSIZED_TEXT], number: [1e300, -1e300] }[typeof value] ?? [];
}

it('has an input for every exported callable', () => {
  expect(Object.keys(VALID_INPUTS).sort()).toEqual(CALLABLE_NAMES);
});

describe.each(CALLABLE_NAMES)('%s', (name) => {
  it('accepts the shape of the well-formed input', async () => {
    for (const input of VALID_INPUTS[name]) {
      expect(await getResultCode(name, input)).not.toMatch(/^(invalid-argument|internal)/);
    }
  });

  it.each([['text'], [42], [[]]])('rejects %j as its input', async (input) => {
    expect(await getResultCode(name, input)).toBe('invalid-argument');
  });
});

describe.each(CALLABLE_NAMES.filter((name) => listFields(VALID_INPUTS[name]?.[0]).length > 0))(
  '%s',
  (name) => {
    it('rejects a call without input', async () => {
      expect(await getResultCode(name, null)).toBe('invalid-argument');
    });

    it('rejects each missing field', async () => {
      const getReplacements = (_value, path) => (OPTIONAL_FIELDS[name]?.includes(path) ? [] : [undefined]);

      expect(await listUnrejectedFields(name, getReplacements)).toEqual([]);
    });

    it('rejects each mistyped field', async () => {
      const getReplacements = (value) => [typeof value === 'string' ? 42 : 'text', [[]]];

      expect(await listUnrejectedFields(name, getReplacements)).toEqual([]);
    });

    it('rejects each oversized field', async () => {
      expect(await listUnrejectedFields(name, getOversizedValues)).toEqual([]);
    });

    it('rejects a path in each identifier', async () => {
      const getReplacements = (_value, path) => (IDENTIFIER_PATH.test(path) ? PATH_LIKE_TEXTS : []);

      expect(await listUnrejectedFields(name, getReplacements)).toEqual([]);
    });

    it('raises no internal error for a path in any text', async () => {
      const outcomes = await callWithReplacements(name, (value) =>
        typeof value === 'string' ? PATH_LIKE_TEXTS : [],
      );

      expect(outcomes.filter((outcome) => outcome.includes(' internal'))).toEqual([]);
    });
  },
);
