import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Text } from '@/components';
import { useTranslation } from '@/i18n';
import type { Entry } from './entries';
import type { Selection } from './use-selection';

interface PlaceStepperProps {
  entries: Entry[];
  selection: Selection;
  /** Shown until a place is chosen. */
  summary?: { title: string; detail: string };
}

/** Names the place that the map is showing, and walks through the day without leaving the map. */
export function PlaceStepper({ entries, selection, summary }: PlaceStepperProps) {
  const { t } = useTranslation();
  const { entry } = selection;
  const shown = entry ?? summary;
  if (!shown) return null;
  const places = entries.filter(({ place }) => place);
  const index = places.findIndex(({ id }) => id === entry?.id);
  const [previous, next] = [places[index - 1], places[index + 1]];
  return (
    <Row gap={0}>
      <IconButton
        icon="chevron-back"
        label={t('day.route.previous')}
        variant="tinted"
        disabled={!previous}
        onPress={() => selection.choose(previous)}
      />
      <View accessible aria-live="polite" style={styles.words}>
        <Text variant="label" align="center" numberOfLines={1}>
          {entry?.number ? t('day.timeline.stop', { number: entry.number, name: entry.title }) : shown.title}
        </Text>
        <Text variant="meta" align="center" tabular>
          {shown.detail}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('day.route.next')}
        variant="tinted"
        disabled={!next}
        onPress={() => selection.choose(next)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, paddingHorizontal: 6 } });
