import { z } from 'zod';
import { boundedText, queryFlagSchema, requiredText } from './fields';

/** The columns of each import, under the headers that need no mapping. */
export const IMPORT_FIELDS = {
  customers: ['name', 'phone', 'address', 'tag', 'assignee_code', 'follow_up', 'lat', 'lng'],
  employees: ['name', 'phone', 'code'],
} as const;
export type ImportKind = keyof typeof IMPORT_FIELDS;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

/**
 * `map.FIELD=Header` names a field's column; an empty value leaves the field out. Other names are refused, or a
 * misspelt `dryRun` would import for real.
 */
export const importQuerySchema = (kind: ImportKind) =>
  z.strictObject(
    {
      dryRun: queryFlagSchema.default(false),
      country: z
        .string()
        .toUpperCase()
        .regex(/^[A-Z]{2}$/, 'Give a two-letter country code, such as GB.')
        .optional(),
      importId: requiredText(100, 'Give an id for this import.').optional(),
      ...Object.fromEntries(
        IMPORT_FIELDS[kind].map((field) => [`map.${field}`, boundedText(300).optional()]),
      ),
    },
    `An import takes only dryRun, country, importId and map.FIELD, for ${IMPORT_FIELDS[kind].join(', ')}.`,
  );

const rowRemarkSchema = z.object({ row: z.number(), reason: z.string() });

export const importResultSchema = z.object({
  valid: z.number(),
  invalid: z.number(),
  imported: z.number(),
  /** `row` is numbered as a spreadsheet shows it. */
  skipped: z.array(rowRemarkSchema),
  warnings: z.array(rowRemarkSchema),
  columns: z.array(z.string()),
  /** Each field's column, or null. */
  mapping: z.record(z.string(), z.string().nullable()),
  /** Required fields with no column. Only a dry run answers with any; an import is refused. */
  unmapped: z.array(z.string()),
  /** The first valid rows as they would be stored, by field. */
  preview: z.array(z.record(z.string(), z.string().nullable())),
});
export type ImportResult = z.infer<typeof importResultSchema>;
