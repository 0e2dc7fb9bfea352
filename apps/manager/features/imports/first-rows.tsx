import type { ImportResult } from '@field-team-tracker/core/contract';
import { formatPhone } from '@field-team-tracker/core/phone';
import { View } from 'react-native';
import { Card, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { makeStyles } from '@/theme';

type PreviewRow = ImportResult['preview'][number];

function detailsOf({ name, phone, lat, lng, ...rest }: PreviewRow) {
  const details = [phone && formatPhone(phone), ...Object.values(rest), lat && `${lat}, ${lng}`];
  return details.filter(Boolean).join(' · ');
}

/** The first valid rows, as they will be stored. */
export function FirstRows({ rows }: { rows: PreviewRow[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card title={t('imports.preview.firstRows')}>
      {rows.map((row, index) => (
        <View key={index} accessible style={styles.row}>
          <Text variant="label" numberOfLines={2}>
            {row.name}
          </Text>
          <Text variant="meta" numberOfLines={3}>
            {detailsOf(row)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
