import { withCommas, type Live } from '@field-team-tracker/core/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { EmptyState, Row, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { MapView, type MapMarker } from '@/platform/map';
import { makeStyles } from '@/theme';
import markerColors from '@/theme/markers.json';
import { nameWithStatus } from './describe-person';
import type { TeamView } from './roster';

interface TeamMapProps {
  shown: Live[];
  view: TeamView;
  stale: boolean;
  onShowList: () => void;
}

function markerOf(person: Live, stale: boolean): MapMarker | [] {
  const { employeeId, name, status, lastLat, lastLng } = person;
  if (lastLat === null || lastLng === null) return [];
  return {
    kind: 'person',
    id: employeeId,
    // Grey, so that an old status cannot pass for a live one.
    status: stale ? 'ended' : status,
    place: { lat: lastLat, lng: lastLng },
    label: nameWithStatus(person, stale),
    caption: name.split(' ')[0],
  };
}

export function TeamMap({ shown, view, stale, onShowList }: TeamMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Reversed, so that whoever needs attention is drawn last, on top.
  const markers = shown.flatMap((person) => markerOf(person, stale)).reverse();
  if (markers.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        title={t('team.map.nobody')}
        message={t('team.map.nobodyWhy')}
        secondaryAction={{ label: t('team.map.toList'), onPress: onShowList }}
      />
    );
  }
  function openDay(id: string) {
    router.push(routes.employeeDay(id, shown.find(({ employeeId }) => employeeId === id)?.date));
  }
  return (
    <View style={styles.page}>
      <MapView
        label={t('team.map.label')}
        markers={markers}
        fitKey={`${view.status} ${view.search}`}
        onMarkerPress={openDay}
        style={styles.map}
      />
      <Row wrap justify="space-between" style={styles.legend}>
        {stale ? <Text variant="meta">{t('team.map.lastKnown')}</Text> : <StatusKey />}
        <Text variant="meta" tabular>
          {t('team.map.shown', { shown: withCommas(markers.length), total: withCommas(shown.length) })}
        </Text>
      </Row>
    </View>
  );
}

function StatusKey() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap gap={10}>
      {(['moving', 'stationary', 'offline'] as const).map((status) => (
        <Row key={status} gap={4}>
          <View style={[styles.dot, { backgroundColor: markerColors[status] }]} />
          <Text variant="meta">{t(`day.status.${status}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  page: { flex: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  map: { flex: 1, borderWidth: 1, borderColor: colors.hairline, borderRadius: radius.card },
  legend: { rowGap: 0 },
  dot: { width: 12, height: 12, borderWidth: 1, borderColor: markerColors.ring, borderRadius: radius.round },
}));
