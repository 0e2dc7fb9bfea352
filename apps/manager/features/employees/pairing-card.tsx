import type { Employee, OneUseCode } from '@field-team-tracker/core/contract';
import { SECOND } from '@field-team-tracker/core/time';
import { useState } from 'react';
import { View } from 'react-native';
import { http, reads, useOnlineAction, useRead, useServerAddress } from '@/api';
import { Button, Card, InfoStrip, Text } from '@/components';
import { useDateAndTime, useZoneNote } from '@/features/company/company-time';
import { useTranslation } from '@/i18n';
import { makeStyles } from '@/theme';

const WATCH_MS = 3 * SECOND;

function PairingCode({ code, expiresAt }: OneUseCode) {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = [useDateAndTime(expiresAt), useZoneNote()].filter(Boolean).join(' · ');
  return (
    <View style={styles.panel}>
      <Text variant="meta" color="textSecondary">
        {t('employees.pairing.server')}
      </Text>
      <Text selectable variant="title" align="center" style={styles.address}>
        {useServerAddress()}
      </Text>
      <Text variant="meta" color="textSecondary">
        {t('employees.pairing.code')}
      </Text>
      <Text
        selectable
        testID="pairing-code"
        variant="display"
        maxFontSizeMultiplier={1.3}
        tone="brand"
        align="center"
        tabular
      >
        {code}
      </Text>
      <Text variant="meta" color="textSecondary" align="center">
        {t('employees.pairing.expiry', { time })}
      </Text>
    </View>
  );
}

export function PairingCard({ employee: { id, name, paired } }: { employee: Employee }) {
  const { t } = useTranslation();
  const [issued, setIssued] = useState<OneUseCode & { wasPaired: boolean }>();
  const issue = useOnlineAction(async () => {
    const { data } = await http.post<OneUseCode>(`/employees/${id}/pairing-code`, {});
    setIssued({ ...data, wasPaired: paired });
  });
  // The code gives way to "Phone paired" as soon as the phone has used it.
  const code = issued?.wasPaired === paired ? issued : undefined;
  useRead(reads.employee(id), { pollMs: code && !paired ? WATCH_MS : false });

  const explanation = t(paired ? 'employees.pairing.pairedExplanation' : 'employees.pairing.explanation');
  const firstLabel = t(paired ? 'employees.pairing.again' : 'employees.pairing.get');
  return (
    <Card
      title={t(paired && !code ? 'employees.pairing.pairedTitle' : 'employees.pairing.title')}
      description={code ? t('employees.pairing.instructions', { name }) : explanation}
    >
      {code && <PairingCode {...code} />}
      {issue.error ? <InfoStrip tone="danger" text={issue.error} /> : null}
      <Button
        compact
        variant={code ? 'link' : paired ? 'outline' : 'primary'}
        icon={code ? undefined : 'phone-portrait-outline'}
        label={code ? t('employees.pairing.renew') : firstLabel}
        loading={issue.running}
        // A failure is shown above the button.
        onPress={() => issue.run().catch(() => undefined)}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ tones, radius, space }) => ({
  panel: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    paddingVertical: space.gutter,
    borderRadius: radius.control,
    backgroundColor: tones.brand.tint,
  },
  address: { maxWidth: '100%', marginBottom: space.md },
}));
