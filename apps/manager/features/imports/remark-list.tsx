import type { ImportResult } from '@field-team-tracker/core/contract';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { List, SectionTitle, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { makeStyles, type Tone } from '@/theme';

type Remark = ImportResult['skipped'][number];
type Line = { tone: Tone } & ({ title: string; count: number } | Remark);

const section = (title: string, tone: Tone, remarks: Remark[]): Line[] =>
  remarks.length === 0
    ? []
    : [{ title, tone, count: remarks.length }, ...remarks.map((remark) => ({ ...remark, tone }))];

interface RemarkListProps {
  result: ImportResult;
  skippedTitle: string;
  /** Scrolls away above the remarks. */
  children: ReactNode;
}

/** Every skipped row and warning. There may be thousands, so only those in view are drawn. */
export function RemarkList({ result, skippedTitle, children }: RemarkListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lines = useMemo(
    () => [
      ...section(skippedTitle, 'danger', result.skipped),
      ...section(t('imports.warnings'), 'warning', result.warnings),
    ],
    [result, skippedTitle, t],
  );
  return (
    <List
      joined
      data={lines}
      getItemType={(line) => ('title' in line ? 'title' : 'remark')}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      renderItem={({ item }) =>
        'title' in item ? (
          <View style={styles.title}>
            <SectionTitle {...item} />
          </View>
        ) : (
          <View accessible testID="remark" style={styles.remark}>
            <Text variant="label" tone={item.tone} tabular style={styles.row}>
              {t('imports.row', { row: item.row })}
            </Text>
            <Text color="textSecondary" style={styles.reason}>
              {item.reason}
            </Text>
          </View>
        )
      }
    />
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  header: { gap: space.md, paddingTop: space.sm },
  title: { paddingTop: space.md },
  remark: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  row: { minWidth: 68 },
  reason: { flex: 1 },
}));
