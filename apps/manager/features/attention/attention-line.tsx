import { withCommas } from '@field-team-tracker/core/contract';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, CallButton, Card, MetaLine, SectionTitle, Text } from '@/components';
import { t } from '@/i18n';
import { routes } from '@/navigation/routes';
import { space } from '@/theme';
import { describeConcern, type ConcernContext } from './describe-concern';
import { SECTION_TONES, type Concern, type Line, type Section } from './sections';

export function AttentionLine({ line, context }: { line: Line; context: ConcernContext }) {
  if (line.kind === 'title') return <Title section={line.section} count={line.count} />;
  if (line.kind === 'unlisted') return <Unlisted count={line.count} />;
  return <ConcernCard concern={line} context={context} />;
}

function Title({ section, count }: { section: Section; count: number }) {
  return (
    <View style={styles.title}>
      <SectionTitle
        title={t(`attention.sections.${section}.title`)}
        count={count}
        tone={count > 0 ? SECTION_TONES[section] : 'neutral'}
      />
      {count === 0 && (
        <MetaLine icon="checkmark-circle-outline" text={t(`attention.sections.${section}.none`)} />
      )}
    </View>
  );
}

function ConcernCard({ concern, context }: { concern: Concern; context: ConcernContext }) {
  const { name, phone } = concern.item;
  const { icon, cause, assignee, opens } = describeConcern(concern, context);
  const tone = SECTION_TONES[concern.kind];
  return (
    <Card
      testID={concern.kind}
      tone={tone}
      edge={tone}
      accessibilityLabel={[name, cause, assignee].filter(Boolean).join(', ')}
      onPress={() => router.push(opens)}
      trailing={phone ? <CallButton name={name} phone={phone} variant="square" /> : null}
      contentStyle={styles.card}
    >
      <Text variant="title" numberOfLines={2}>
        {name}
      </Text>
      <MetaLine icon={icon} text={cause} tone={tone} />
      {assignee ? <MetaLine icon="person-outline" text={assignee} numberOfLines={1} /> : null}
    </Card>
  );
}

function Unlisted({ count }: { count: number }) {
  return (
    <Card>
      <Text color="textSecondary">{t('attention.more', { total: withCommas(count) })}</Text>
      <Button
        compact
        variant="outline"
        label={t('attention.openCustomers')}
        onPress={() => router.navigate(routes.customers())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { gap: space.xs },
  card: { gap: 2, paddingVertical: space.md },
});
