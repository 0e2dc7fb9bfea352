import type { Day, WorkDay } from '@field-team-tracker/core/contract';
import { useMemo } from 'react';
import { View } from 'react-native';
import { EmptyState, QueryView, Screen, useBottomInset } from '@/components';
import { useTranslation } from '@/i18n';
import { dateLabel } from '@/i18n/dates';
import { formatDistance, formatDuration } from '@/i18n/units';
import { useGoBack } from '@/navigation/use-go-back';
import { makeStyles, space } from '@/theme';
import { DayNotStarted } from './day-not-started';
import { zoneNote } from './day-times';
import { entriesOf } from './entries';
import { PlaceStepper } from './place-stepper';
import { RouteMap } from './route-map';
import { useDay } from './use-day';
import { useSelection } from './use-selection';

export function DayMapScreen() {
  const { t } = useTranslation();
  const { employee, date, today, query } = useDay();
  const subline = [dateLabel(date, today), zoneNote(query.data?.workDay)].filter(Boolean).join(' · ');
  return (
    <Screen variant="plain" title={employee?.name ?? t('day.route.title')} subline={subline}>
      <QueryView query={query} padded>
        {(day) => {
          if (!day.workDay) return <DayNotStarted employeeId={day.employee.id} isToday={date === today} />;
          if (day.route.length === 0)
            return <EmptyState icon="navigate-circle-outline" title={t('day.noTracking.title')} />;
          return <WholeRoute day={day} workDay={day.workDay} />;
        }}
      </QueryView>
    </Screen>
  );
}

function WholeRoute({ day, workDay }: { day: Day; workDay: WorkDay }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const goBack = useGoBack();
  const entries = useMemo(() => entriesOf(day), [day]);
  const selection = useSelection(entries);
  const totals = { distance: formatDistance(workDay.distanceM), duration: formatDuration(workDay.minutes) };
  return (
    <>
      <RouteMap
        {...{ day, entries, selection }}
        style={styles.map}
        fallback={
          <EmptyState
            icon="map-outline"
            title={t('map.unavailable')}
            message={t('day.route.unavailable')}
            action={{ label: t('day.route.toDay'), onPress: goBack }}
          />
        }
      />
      <View style={[styles.panel, { paddingBottom: space.md + bottomInset }]}>
        <PlaceStepper
          entries={entries}
          selection={selection}
          summary={{ title: t('day.route.summary', totals), detail: t('day.route.stepThrough') }}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  map: {
    flex: 1,
    marginTop: space.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  panel: {
    padding: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
