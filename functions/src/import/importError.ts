import type { ImportField } from '../../../domain/import/importFields';
import type { ImportCause, ImportProblem } from '../../../domain/import/importProblem';

const MAX_VALUE_LENGTH = 80;

interface ProblemContext {
  row?: number;
  field?: ImportField;
  value?: string;
}

export function createProblem(cause: ImportCause, { row, field, value }: ProblemContext): ImportProblem {
  return { cause, row: row ?? null, field: field ?? null, value: value?.slice(0, MAX_VALUE_LENGTH) ?? null };
}

/** Refuses the row being parsed or, outside a row, the whole file. */
export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(cause: ImportCause, context: ProblemContext = {}) {
    super(`Import refused with cause ${cause}`);
    this.problem = createProblem(cause, context);
  }
}

/** Returns the problem of an `ImportError`, and rethrows any other error. */
export function toProblem(error: unknown, row?: number): ImportProblem {
  if (!(error instanceof ImportError)) {
    throw error;
  }
  return { ...error.problem, row: row ?? error.problem.row };
}

/** Returns the result of `parse`, or appends its refusal of `row` to `refusals` and returns no result. */
export function collectRefusal<Result>(
  refusals: ImportProblem[],
  row: number,
  parse: () => Result[],
): Result[] {
  try {
    return parse();
  } catch (error) {
    refusals.push(toProblem(error, row));
    return [];
  }
}
