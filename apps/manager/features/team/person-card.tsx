import type { Live } from '@field-team-tracker/core/contract';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar, CallButton, Card, Icon, StatusPill, Text } from '@/components';
import { t } from '@/i18n';
import { routes } from '@/navigation/routes';
import { makeStyles } from '@/theme';
import { nameWithStatus, warningsOf } from './describe-person';
import { STATUS_TONES } from './status-tones';

interface PersonCardProps {
  person: Live;
  summary: string;
  stale: boolean;
  /** Leaves the initials out, to make room for the name. */
  narrow: boolean;
}

const AVATAR = 44;

export const PersonCard = memo(function PersonCard({ person, summary, stale, narrow }: PersonCardProps) {
  const styles = useStyles();
  const { name, status } = person;
  const warnings = warningsOf(person);
  const label = [nameWithStatus(person, stale), summary, ...warnings.map(({ text }) => text)].join(', ');
  return (
    <View testID="person">
      <Card
        accessibilityLabel={label}
        onPress={() => router.push(routes.employeeDay(person.employeeId, person.date))}
        contentStyle={[styles.content, !narrow && styles.besideInitials]}
      >
        <View style={styles.words}>
          <View style={styles.heading}>
            <Text variant="title" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <StatusPill label={t(`day.status.${status}`)} tone={STATUS_TONES[status]} stale={stale} />
          </View>
          <View style={styles.details}>
            <Text color="textMeta" tabular style={styles.summary}>
              {summary}
            </Text>
            {warnings.map(({ icon, text, tone }) => (
              <View key={icon} style={styles.warning}>
                <Icon name={icon} size={14} tone={tone} />
                <Text variant="meta" weight="semibold" tone={tone} style={styles.warningText}>
                  {text}
                </Text>
              </View>
            ))}
          </View>
        </View>
      </Card>
      {!narrow && (
        <View style={styles.initials}>
          <Avatar name={name} size={AVATAR} tone={stale ? 'neutral' : STATUS_TONES[status]} />
        </View>
      )}
      <View style={styles.call}>
        <CallButton name={name} phone={person.phone} />
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ size, space }) => ({
  content: { flexDirection: 'row', alignItems: 'center', padding: 10, paddingLeft: space.md },
  besideInitials: { paddingLeft: AVATAR + 2 * space.md },
  // Outside the button, whose visible words must be the ones that voice control knows it by.
  initials: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  words: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  details: {
    minHeight: 38,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 10,
    rowGap: 2,
    paddingRight: size.touch,
  },
  summary: { width: '100%' },
  warning: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  warningText: { flexShrink: 1 },
  // Laid over the card and not inside it, since a button cannot hold another.
  call: { position: 'absolute', right: space.sm, bottom: 3 },
}));
