import { z } from 'zod';
import { IMPORT_LIMITS } from '../limits';
import { PRODUCT_FIELDS } from '../productFields';
import { endpoint } from './endpoint';

const field = z.enum(PRODUCT_FIELDS);

const flag = z
  .stringbool({ truthy: ['true', '1'], falsy: ['false', '0', ''], error: 'Must be true or false' })
  .default(false);

/** The field of each of the file's columns in turn, with nothing for a column to skip: `name,house,,price`. */
export const columnAssignment = z
  .string()
  .max(4000)
  .transform((list) => list.split(',').map((name) => name.trim() || null))
  .pipe(z.array(field.nullable()))
  .refine(
    (fields) => fields.every((it, at) => !it || fields.indexOf(it) === at),
    'A field is given two columns',
  );

const rowProblem = z.object({ row: z.int(), column: z.string(), message: z.string() });
export type RowProblem = z.infer<typeof rowProblem>;

const importReport = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  errors: z.array(rowProblem),
  warnings: z.array(rowProblem),
  columns: z.array(z.object({ header: z.string(), sample: z.string(), field: field.nullable() })),
  changes: z.array(
    z.object({
      row: z.int(),
      action: z.enum(['create', 'update']),
      name: z.string(),
      house: z.string(),
      fields: z.array(field),
      quantity: z.object({ from: z.int(), to: z.int() }).nullable(),
    }),
  ),
});
export type ImportReport = z.infer<typeof importReport>;

export const importCatalogue = endpoint({
  method: 'POST',
  path: '/products/import',
  access: 'manager',
  summary: 'Import a CSV file; `dryRun` previews, and `count` lets its quantities replace the stock',
  query: z.object({ dryRun: flag, count: flag, columns: columnAssignment.optional() }),
  file: { mediaType: 'text/csv', maxBytes: IMPORT_LIMITS.bytes },
  output: importReport,
  refusals: ['too_large'],
});

export const exportCatalogue = endpoint({
  method: 'GET',
  path: '/products/export',
  access: 'manager',
  summary: 'Download the catalogue as CSV',
  output: z.string(),
});
