import { View } from 'react-native';
import { useTranslation } from '@/i18n';
import { makeStyles } from '@/theme';
import { Card } from './card';

export function SkeletonRows({ rows = 6 }: { rows?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - (0.7 * index) / rows }} contentStyle={styles.row}>
          <View style={styles.avatar} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: index % 2 ? '45%' : '60%' }]} />
            <View style={[styles.line, styles.detail]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  rows: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  avatar: { width: 44, height: 44, borderRadius: radius.round, backgroundColor: colors.skeleton },
  lines: { flex: 1, gap: 10 },
  line: { height: 14, borderRadius: radius.round, backgroundColor: colors.skeleton },
  detail: { width: '85%', height: 10 },
}));
