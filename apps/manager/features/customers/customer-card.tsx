import type { Customer } from '@field-team-tracker/core/contract';
import { formatPhone } from '@field-team-tracker/core/phone';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { Card, Icon, MetaLine, Row, Text, type IconName } from '@/components';
import { t } from '@/i18n';
import { routes } from '@/navigation/routes';
import { makeStyles, type Tone } from '@/theme';
import { describeFollowUp } from './follow-up';
import { TagPill } from './tags';

function Fact({ icon, text, tone }: { icon: IconName; text: string; tone?: Tone }) {
  const styles = useStyles();
  return (
    <Row gap={6} style={styles.fact}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="meta" weight="semibold" tone={tone} numberOfLines={1} style={styles.fact}>
        {text}
      </Text>
    </Row>
  );
}

export const CustomerCard = memo(function CustomerCard(props: { customer: Customer; today: string }) {
  const { id, name, tag, phone, address, lat, assigneeName, followUpDate } = props.customer;
  const styles = useStyles();
  return (
    <Card onPress={() => router.push(routes.customer(id))} contentStyle={styles.content}>
      <Row align="flex-start">
        <Text variant="title" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <TagPill tag={tag} />
      </Row>
      {phone ? <MetaLine icon="call-outline" text={formatPhone(phone)} /> : null}
      {address ? <MetaLine icon="location-outline" text={address} numberOfLines={1} /> : null}
      <View style={styles.strip}>
        <Fact
          icon="person-outline"
          text={assigneeName ?? t('customers.unassigned')}
          tone={assigneeName ? 'brand' : undefined}
        />
        {followUpDate && <Fact icon="calendar-outline" {...describeFollowUp(followUpDate, props.today)} />}
        {lat === null && <Fact icon="help-circle-outline" text={t('customers.locationUnknown')} />}
      </View>
    </Card>
  );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
  content: { gap: space.xs },
  name: { flex: 1 },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.gutter,
    rowGap: space.xs,
    marginTop: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  fact: { flexShrink: 1, maxWidth: '100%' },
}));
