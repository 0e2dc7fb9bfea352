import type { Day, WorkDay } from '@field-team-tracker/core/contract';
import { router } from 'expo-router';
import { View, type ViewProps } from 'react-native';
import { Card, Icon, Row, StatBox, StatRow, StatusPill, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { formatDistance } from '@/i18n/units';
import { routes } from '@/navigation/routes';
import { makeStyles } from '@/theme';
import type { Entry } from './entries';
import { PlaceStepper } from './place-stepper';
import { RouteMap } from './route-map';
import type { Selection } from './use-selection';

interface RouteCardProps extends Pick<ViewProps, 'onLayout'> {
  day: Day;
  workDay: WorkDay;
  entries: Entry[];
  selection: Selection;
  showsMap: boolean;
  onMapUnavailable: () => void;
}

/** The map, joined to the day's figures. */
export function RouteCard({ day, workDay, entries, selection, showsMap, ...rest }: RouteCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const visits = entries.filter(({ kind }) => kind === 'visit').length;
  const expand = () => router.push(routes.dayMap(day.employee.id, day.date));
  return (
    <Card flush onLayout={rest.onLayout}>
      {day.route.length === 0 && <NoTracking open={workDay.open} />}
      {showsMap && (
        <RouteMap
          {...{ day, entries, selection }}
          embedded
          style={styles.map}
          actions={[{ icon: 'expand-outline', label: t('day.route.expand'), onPress: expand }]}
          onUnavailable={rest.onMapUnavailable}
        />
      )}
      <View style={styles.panel}>
        {showsMap && <PlaceStepper entries={entries} selection={selection} />}
        <StatRow>
          <StatBox label={t('day.stats.distance')} value={formatDistance(workDay.distanceM)} />
          <StatBox label={t('day.stats.hours')} value={workDay.hours} />
          <StatBox label={t('day.stats.visits')} value={String(visits)} />
        </StatRow>
        {(workDay.lateStart || workDay.corrected) && (
          <Row wrap>
            {workDay.lateStart && (
              <StatusPill icon="alarm-outline" label={t('day.marks.lateStart')} tone="warning" />
            )}
            {workDay.corrected && (
              <StatusPill icon="create-outline" label={t('day.marks.corrected')} tone="info" />
            )}
          </Row>
        )}
      </View>
    </Card>
  );
}

function NoTracking({ open }: { open: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.noTracking}>
      <Icon name="navigate-circle-outline" size={48} />
      <Text role="heading" aria-level={2} variant="title" align="center">
        {t('day.noTracking.title')}
      </Text>
      <Text color="textMeta" align="center">
        {t(open ? 'day.noTracking.open' : 'day.noTracking.closed')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  map: { height: 280 },
  panel: { gap: 10, padding: space.md },
  noTracking: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.section,
    backgroundColor: colors.mapGround,
  },
}));
