import { z } from 'zod';

import { coordinatesSchema } from '../geo/coordinates';
import { documentIdSchema } from '../records/fields';
import { CONTENT_IMPORT_KINDS } from './importFields';
import { importFieldSchema, importProblemSchema } from './importProblem';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;

const { lat, lon } = coordinatesSchema.shape;
const countSchema = z.number().int().min(0);

export const importBoundsSchema = z
  .object({ west: lon, south: lat, east: lon, north: lat })
  .refine(({ west, south, east, north }) => west < east && south < north, {
    message: 'west must be less than east, and south less than north',
  });

const importOptionsSchema = z.object({
  /** One of `IMPORT_CATEGORIES[kind]`, for the rows that state no known category. */
  category: z.string().max(40).optional(),
  /** Defaults to the city's bounds. */
  bounds: importBoundsSchema.optional(),
  /** Overrides the detected mapping with a column name, or with null to ignore the field. */
  mapping: z.partialRecord(importFieldSchema, z.string().max(500).nullable()).optional(),
  /** Overrides the detected header row. 0 means that the file has none. */
  headerRow: z.number().int().min(0).max(MAX_IMPORT_ROW_COUNT).optional(),
  /** Exchanges latitude and longitude in every row, in answer to `swappedCoordinates`. */
  swapCoordinates: z.boolean().optional(),
});

const importCountsSchema = z.object({
  new: countSchema,
  changed: countSchema,
  unchanged: countSchema,
  refused: countSchema,
});

/** Parses the file and compares it with the stored content, which it leaves as it is. */
export const previewImportContract = {
  name: 'previewImport',
  input: importOptionsSchema.extend({
    kind: z.enum(CONTENT_IMPORT_KINDS),
    fileBase64: z.string().max(2 * MAX_IMPORT_BYTES),
  }),
  output: z.object({
    /** Set when the whole file is rejected. `columns` is still filled if a mapping can help. */
    fileProblem: importProblemSchema.nullable(),
    /** Names are unique. A file without a header has the names A, B, C… */
    columns: z.array(z.object({ name: z.string(), example: z.string() })),
    mapping: z.partialRecord(importFieldSchema, z.string()),
    counts: importCountsSchema,
    /** The first new or changed records. */
    sample: z.array(
      z.object({
        row: z.number().int(),
        status: z.enum(['new', 'changed']),
        label: z.string(),
        detail: z.string(),
      }),
    ),
    refusals: z.array(importProblemSchema),
    /** The values that are left out of valid rows. */
    warnings: z.array(importProblemSchema),
    /** Null when there is nothing to write. Valid for 24 hours. */
    job: z.object({ id: documentIdSchema, sliceCount: countSchema }).nullable(),
  }),
};

/**
 * Writes one slice of a previewed job atomically. Call it for each `sliceIndex` below `sliceCount`.
 * Repeating a slice changes nothing and returns the same counts. Refusal reason: `importExpired`.
 */
export const applyImportContract = {
  name: 'applyImport',
  input: z.object({ jobId: documentIdSchema, sliceIndex: countSchema }),
  output: z.object({ counts: importCountsSchema, refusals: z.array(importProblemSchema) }),
};

/** Returns the published places as CSV text that starts with a byte order mark. Save it as UTF-8. */
export const exportPlacesContract = {
  name: 'exportPlaces',
  input: z.object({}),
  output: z.object({ csv: z.string(), placeCount: countSchema }),
};

export type ImportOptions = z.infer<typeof importOptionsSchema>;
export type ImportCounts = z.infer<typeof importCountsSchema>;
export type ImportPreview = z.infer<typeof previewImportContract.output>;
