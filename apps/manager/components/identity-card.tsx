import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Avatar } from './avatar';
import { CallButton } from './icon-button';
import { Text } from './text';

interface IdentityCardProps {
  name: string;
  subline?: string;
  phone?: string | null;
  /** A StatusPill. */
  pill?: ReactNode;
  facts?: { label: string; value: string }[];
}

/** A longer name needs the avatar's room, or a small phone breaks its words. */
const LONG_NAME = 40;

export function IdentityCard({ name, subline, phone, pill, facts = [] }: IdentityCardProps) {
  const styles = useStyles();
  const isLong = name.length > LONG_NAME;
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        {!isLong && <Avatar name={name} size={54} onBrand />}
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant={isLong ? 'title' : 'section'} color="onHeader">
            {name}
          </Text>
          <View style={styles.details}>
            {pill}
            {subline ? (
              <Text color="onHeaderMuted" style={styles.subline}>
                {subline}
              </Text>
            ) : null}
          </View>
        </View>
        <CallButton name={name} phone={phone} variant="raised" />
      </View>
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map(({ label, value }) => (
            <View key={label} accessible style={styles.fact}>
              <Text variant="meta" color="onHeaderMuted">
                {label}
              </Text>
              <Text variant="label" color="onHeader" tabular>
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, cardShadow }) => ({
  card: {
    gap: space.md,
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: colors.header,
    boxShadow: cardShadow,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  subline: { flexShrink: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.headerWell,
  },
  fact: { flexGrow: 1, flexBasis: 100 },
}));
