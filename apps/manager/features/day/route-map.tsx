import type { Day } from '@field-team-tracker/core/contract';
import { useMemo, type ComponentProps } from 'react';
import { t } from '@/i18n';
import { MapView, type MapMarker } from '@/platform/map';
import type { Entry } from './entries';
import type { Selection } from './use-selection';

type MapProps = Pick<
  ComponentProps<typeof MapView>,
  'style' | 'embedded' | 'actions' | 'fallback' | 'onUnavailable'
>;

interface RouteMapProps extends MapProps {
  day: Day;
  entries: Entry[];
  selection: Selection;
}

function markerOf({ id, kind, place, title, detail, number }: Entry): MapMarker[] {
  if (!place) return [];
  if (number !== undefined) {
    return [{ id, place, kind: 'stop', number, label: t('day.timeline.stop', { number, name: title }) }];
  }
  const isMarked = kind === 'start' || kind === 'end' || kind === 'current';
  return isMarked ? [{ id, place, kind, label: `${title} ${detail}` }] : [];
}

export function RouteMap({ day, entries, selection, ...map }: RouteMapProps) {
  const lines = useMemo(
    () => day.route.map(({ kind, points }) => ({ points, dashed: kind === 'gap' })),
    [day.route],
  );
  const markers = useMemo(() => entries.flatMap(markerOf), [entries]);
  return (
    <MapView
      {...map}
      label={t('day.route.label', { name: day.employee.name })}
      lines={lines}
      markers={markers}
      focus={selection.place}
      fitKey={String(selection.turn)}
      onMarkerPress={(id) => selection.choose(entries.find((entry) => entry.id === id))}
      onShowAll={() => selection.choose()}
    />
  );
}
