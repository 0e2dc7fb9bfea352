import type { LatLng } from '@field-team-tracker/core/route';
import { useState } from 'react';
import type { Entry } from './entries';

export type Selection = ReturnType<typeof useSelection>;

/** The entry that the map is showing. Its place is kept as it was when chosen, so that a poll moves nothing. */
export function useSelection(entries: Entry[]) {
  const [{ id, place, turn }, setChoice] = useState<{ id?: string; place?: LatLng | null; turn: number }>({
    turn: 0,
  });
  return {
    entry: entries.find((entry) => entry.id === id),
    place,
    /** Counts choices, so that choosing the same entry again brings the map back to it. */
    turn,
    choose: (entry?: Entry) => setChoice({ id: entry?.id, place: entry?.place, turn: turn + 1 }),
  };
}
