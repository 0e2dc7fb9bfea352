import { StyleSheet } from 'react-native';
import { Text } from '@/components';
import { zoneNote } from '@/features/day/day-times';
import { space } from '@/theme';

/** Names the zone of a report's times, if this device's clock would have shown others. */
export function ZoneNote({ at, timeZone }: { at: string; timeZone: string }) {
  const note = zoneNote({ startAt: at, timeZone });
  return note ? (
    <Text variant="meta" style={styles.note}>
      {note}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ note: { paddingBottom: space.sm } });
