import type * as Api from '@field-team-tracker/core/contract';
import { isPaged, joinPages, splitPages } from '../pages';
import { inAreas, queryClient } from '../query-client';
import type { ReadKey } from '../reads';
import { EDIT_ROUTES, type Edit } from './edit';
import { attentionAfter, customersAfter, employeesAfter, liveAfter, notesAfter, personAfter } from './lists';
import { customerAfter, employeeAfter } from './records';

function overlay([area, path, params]: ReadKey, data: unknown, edits: Edit[]): unknown {
  const id = path.split('/')[2];
  // A detail that was never loaded is taken from a cached list, or from the edit that adds it.
  if (id && area === 'customers') return customerAfter(id, edits, data as Api.Customer | undefined);
  if (id && area === 'employees') return employeeAfter(id, edits, data as Api.Employee | undefined);
  if (data === undefined || edits.length === 0) return data;
  switch (area) {
    case 'customers':
      return customersAfter(data as Api.Page<Api.Customer>, edits, params);
    case 'employees':
      return employeesAfter(data as Api.Page<Api.Employee>, edits);
    case 'notes':
      return notesAfter(data as Api.NotePage, edits, params);
    case 'team':
      return liveAfter(data as Api.LiveTeam, edits);
    case 'attention':
      return attentionAfter(data as Api.Attention, edits);
    case 'day': {
      const day = data as Api.Day;
      return { ...day, employee: personAfter(day.employee.id, day.employee, edits) ?? day.employee };
    }
    default:
      // Hours, distances and verdicts are the server's alone to work out.
      return data;
  }
}

/**
 * An answer as it will read once the edits are saved. The cache holds only what the server has, so a
 * reload never hides a waiting edit and a refusal needs no undoing.
 */
export const withEdits = <Data>(key: ReadKey, data: Data | undefined, edits: Edit[]) =>
  overlay(key, data, edits) as Data | undefined;

/** Writes an accepted edit into the cache, so that it shows even if the reload that follows fails. */
export async function applyToCache(edit: Edit) {
  const affected = inAreas(EDIT_ROUTES[edit.kind].areas);
  // An answer already on its way may predate the edit.
  await queryClient.cancelQueries(affected);
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(affected)) {
    if (state.data === undefined) continue;
    const key = queryKey as ReadKey;
    const after = isPaged(state.data)
      ? splitPages(overlay(key, joinPages(state.data), [edit]) as Api.Page<unknown>, state.data)
      : overlay(key, state.data, [edit]);
    if (after !== state.data) queryClient.setQueryData(key, after, { updatedAt: state.dataUpdatedAt });
  }
}
