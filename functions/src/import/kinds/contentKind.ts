import type { z } from 'zod';

import type { Coordinates } from '../../../../domain/geo/coordinates';
import type { ImportField } from '../../../../domain/import/importFields';
import { importFieldSchema } from '../../../../domain/import/importProblem';
import type { ContentFields } from '../../content/writeContent';
import { ImportError } from '../importError';

/** How a record is shown in a preview, and recognised when it has no stable id. */
export interface RecordSummary {
  label: string;
  detail: string;
  /** What tells apart two records with the same label, besides their position. */
  qualifier: string;
  area: { center: Coordinates; radiusMeters: number } | null;
}

interface ContentKindDefinition<Fields> {
  collectionName: string;
  schema: z.ZodType<Fields>;
  /** The values of the fields for which the file has no column. */
  defaults: Partial<Fields>;
  summarize: (fields: Fields) => RecordSummary;
}

export interface ContentKind {
  collectionName: string;
  defaults: ContentFields;
  /** Throws an `ImportError` unless `fields`, completed by the defaults, form a valid record. */
  validateFields: (fields: ContentFields) => RecordSummary;
  summarizeIfValid: (fields: ContentFields) => RecordSummary | undefined;
}

const IMPORT_FIELDS_BY_RECORD_FIELD: Record<string, ImportField> = {
  type: 'category',
  section: 'category',
  polygon: 'geometry',
  exclusions: 'geometry',
};

export function toImportError(issue: z.core.$ZodIssue | undefined, fields: ContentFields): ImportError {
  const key = String(issue?.path[0]);
  const field = IMPORT_FIELDS_BY_RECORD_FIELD[key] ?? importFieldSchema.safeParse(key).data;
  const value = fields[key];
  if (value === undefined || value === '') {
    return new ImportError('missingValue', { field });
  }
  if (issue?.code === 'custom' && field === 'endsAt') {
    return new ImportError('endBeforeStart', { field });
  }
  if (typeof value !== 'string') {
    return new ImportError(field === 'geometry' ? 'invalidGeometry' : 'invalidValue', { field });
  }
  return new ImportError(issue?.code === 'too_big' ? 'tooLong' : 'invalidValue', { field, value });
}

export function defineContentKind<Fields extends ContentFields>({
  schema,
  summarize,
  ...definition
}: ContentKindDefinition<Fields>): ContentKind {
  function validateFields(fields: ContentFields): RecordSummary {
    const result = schema.safeParse({ ...definition.defaults, ...fields });
    if (!result.success) {
      throw toImportError(result.error.issues[0], fields);
    }
    return summarize(result.data);
  }

  function summarizeIfValid(fields: ContentFields): RecordSummary | undefined {
    const { data } = schema.safeParse({ ...definition.defaults, ...fields });
    return data && summarize(data);
  }

  return { ...definition, validateFields, summarizeIfValid };
}
