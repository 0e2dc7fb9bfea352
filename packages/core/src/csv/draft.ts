import type { ImportResult } from '../contract';
import { RowReader } from './cells';
import type { Layout, SheetRow } from './sheet';

const PREVIEW_ROWS = 5;

type Remark = ImportResult['skipped'][number];

/** What an import would store. A row's values are keyed by the import's fields. */
export interface Draft<Values> {
  layout: Layout;
  rows: { row: number; values: Values }[];
  skipped: Remark[];
  warnings: Remark[];
}

/** `readRow` gives null only after the reader has met a problem. */
export function draftRows<Values>(
  sheet: { layout: Layout; rows: SheetRow[] },
  readRow: (reader: RowReader) => Values | null,
) {
  const draft: Draft<Values> = { layout: sheet.layout, rows: [], skipped: [], warnings: [] };
  for (const source of sheet.rows) {
    const { row, problem, warning } = source;
    const reader = new RowReader(source);
    const values = problem ? null : readRow(reader);
    if (values && reader.problems.length === 0) {
      draft.rows.push({ row, values });
      draft.warnings.push(...reader.warnings.map((reason) => ({ row, reason })));
    } else {
      draft.skipped.push({ row, reason: problem ?? reader.problems.join(' ') });
    }
    if (warning) draft.warnings.push({ row, reason: warning });
  }
  return draft;
}

/** Judges the rows, in order, against what the company already has. */
export function review<Values>(
  draft: Draft<Values>,
  judge: (values: Values, row: number) => { skip?: string; warn?: string } | undefined,
): Draft<Values> {
  const skipped = [...draft.skipped];
  const warnings = [...draft.warnings];
  const rows = draft.rows.filter(({ row, values }) => {
    const { skip, warn } = judge(values, row) ?? {};
    if (skip) skipped.push({ row, reason: skip });
    if (warn) warnings.push({ row, reason: warn });
    return !skip;
  });
  return { layout: draft.layout, rows, skipped, warnings };
}

const inRowOrder = (remarks: Remark[]) => [...remarks].sort((a, b) => a.row - b.row);

type AnyDraft = Draft<Record<string, string | number | null>>;

export const previewOf = (rows: AnyDraft['rows']): ImportResult['preview'] =>
  rows
    .slice(0, PREVIEW_ROWS)
    .map(({ values }) =>
      Object.fromEntries(Object.entries(values).map(([field, value]) => [field, value?.toString() ?? null])),
    );

export function summarise(draft: AnyDraft, imported: number): ImportResult {
  return {
    valid: draft.rows.length,
    invalid: draft.skipped.length,
    imported,
    skipped: inRowOrder(draft.skipped),
    warnings: inRowOrder(draft.warnings),
    ...draft.layout,
    preview: previewOf(draft.rows),
  };
}
