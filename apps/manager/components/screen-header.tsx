import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { useGoBack } from '@/navigation/use-go-back';
import { makeStyles } from '@/theme';
import { Avatar } from './avatar';
import { IconButton, type IconButtonProps } from './icon-button';
import { Text } from './text';

export type HeaderAction = Omit<IconButtonProps, 'variant'>;

export interface HeaderProps {
  title: string;
  subline?: string;
  /** A tab's first screen, which has no Back. */
  root?: boolean;
  actions?: HeaderAction[];
  /** Makes the band tall, with this person under the title. */
  person?: { name: string; detail?: string };
}

export function BackButton({ variant }: { variant: 'onHeader' | 'tinted' }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return <IconButton icon="arrow-back-outline" label={t('common.back')} variant={variant} onPress={goBack} />;
}

export function ScreenHeader({ title, subline, root, actions = [], person }: HeaderProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <StatusBar style="light" />
      <View style={[styles.row, !root && styles.rowWithBack]}>
        {!root && <BackButton variant="onHeader" />}
        <View style={styles.words}>
          <Text
            role="heading"
            variant="header"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subline ? (
            <Text variant="meta" color="onHeaderMuted" tabular numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {subline}
            </Text>
          ) : null}
        </View>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} variant="raised" />
        ))}
      </View>
      {person && (
        <View style={[styles.row, styles.person]}>
          <Avatar name={person.name} size={60} onBrand />
          <View style={styles.words}>
            <Text variant="section" color="onHeader" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {person.name}
            </Text>
            {person.detail ? (
              <Text color="onHeaderMuted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                {person.detail}
              </Text>
            ) : null}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  band: {
    alignItems: 'center',
    backgroundColor: colors.header,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  row: {
    width: '100%',
    maxWidth: size.column,
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 10,
    paddingLeft: space.gutter,
    paddingRight: 13,
  },
  rowWithBack: { paddingLeft: 6 },
  words: { flex: 1 },
  person: { gap: 14, paddingTop: 0, paddingBottom: space.section },
}));
