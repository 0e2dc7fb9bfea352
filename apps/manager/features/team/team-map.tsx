import { withCommas, type Live } from '@field-team-tracker/core/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { EmptyState, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { MapView, type MapMarker } from '@/platform/map';
import { makeStyles } from '@/theme';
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
    status,
    place: { lat: lastLat, lng: lastLng },
    label: nameWithStatus(person, stale),
    caption: name.split(' ')[0],
  };
}

export function TeamMap({ shown, view, stale, onShowList }: TeamMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const markers = shown.flatMap((person) => markerOf(person, stale));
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
      <Text variant="meta" align="center" tabular>
        {t('team.map.shown', { shown: withCommas(markers.length), total: withCommas(shown.length) })}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  page: { flex: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  map: { flex: 1, borderWidth: 1, borderColor: colors.hairline, borderRadius: radius.card },
}));
