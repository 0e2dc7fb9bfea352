import type { Day, WorkDay } from '@field-team-tracker/core/contract';
import { router } from 'expo-router';
import { useMemo, useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { canShowMap } from '@/platform/map';
import { space } from '@/theme';
import { CorrectionsCard } from './corrections-card';
import { DayNotices } from './day-notices';
import { entriesOf, type Entry } from './entries';
import { RouteCard } from './route-card';
import { TimeSplitCard } from './time-split-card';
import { TimelineCard } from './timeline-card';
import { useSelection } from './use-selection';

interface WorkedDayProps {
  day: Day;
  workDay: WorkDay;
  page: RefObject<ScrollView | null>;
}

export function WorkedDay({ day, workDay, page }: WorkedDayProps) {
  const { t } = useTranslation();
  const entries = useMemo(() => entriesOf(day), [day]);
  const selection = useSelection(entries);
  const [mapWorks, setMapWorks] = useState(canShowMap);
  const showsMap = mapWorks && day.route.length > 0;
  const mapTop = useRef(0);

  function showOnMap(entry: Entry) {
    selection.choose(entry);
    page.current?.scrollTo({ y: mapTop.current - space.md });
  }

  return (
    <>
      <RouteCard
        {...{ day, workDay, entries, selection, showsMap }}
        onMapUnavailable={() => setMapWorks(false)}
        onLayout={({ nativeEvent }) => (mapTop.current = nativeEvent.layout.y)}
      />
      <DayNotices workDay={workDay} pings={day.pings} />
      {workDay.minutes > 0 && <TimeSplitCard day={day} workDay={workDay} />}
      <TimelineCard
        workDay={workDay}
        entries={entries}
        selectedId={selection.entry?.id}
        onShow={showsMap ? showOnMap : undefined}
      />
      <CorrectionsCard corrections={day.corrections} workDay={workDay} />
      <Button
        variant="outline"
        icon="create-outline"
        label={t('day.correct.title')}
        onPress={() => router.push(routes.timeCorrection(day.employee.id, day.date))}
      />
    </>
  );
}
