import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { usePageTitle } from '@/platform/page';
import { makeStyles, space } from '@/theme';
import { RefreshContext, usePullProps, useRefresh } from './refresh';
import { ScreenBannerContext } from './screen-banner';
import { BackButton, ScreenHeader, type HeaderAction, type HeaderProps } from './screen-header';
import { Text } from './text';
import { useBottomInset } from './use-bottom-inset';

export interface ScreenProps extends HeaderProps {
  /** `scroll` pads and spaces its children; `form` also avoids the keyboard; `plain` is for a List or a map. */
  variant?: 'scroll' | 'form' | 'plain';
  /** `none` drops the band and sets the title large in the page, as on Welcome. */
  header?: 'band' | 'none';
  /** Above the large title, when there is no band. */
  logo?: ReactNode;
  /** Stays in place under the header: search, chips, a view switch. */
  toolbar?: ReactNode;
  /** Stays in place at the bottom: the main button. */
  footer?: ReactNode;
  /** Pull to refresh on phones (a List inside picks it up), a header button in a browser. */
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { variant = 'scroll', header = 'band', toolbar, footer, scrollRef, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const banner = useContext(ScreenBannerContext);
  const refresh = useRefresh(props.onRefresh);
  const pull = usePullProps(refresh);
  usePageTitle(props.title);

  const refreshActions: HeaderAction[] =
    refresh && Platform.OS === 'web'
      ? [
          {
            icon: 'refresh-outline',
            label: t('common.refresh'),
            onPress: refresh.start,
            loading: refresh.refreshing,
          },
        ]
      : [];

  return (
    <KeyboardAvoidingView behavior="padding" enabled={variant === 'form'} style={styles.page}>
      {header === 'band' ? (
        <ScreenHeader {...props} actions={[...refreshActions, ...(props.actions ?? [])]} />
      ) : (
        <View style={{ height: insets.top }} />
      )}
      <View style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        <View style={styles.column}>{banner}</View>
        {toolbar ? <View style={[styles.column, styles.toolbar]}>{toolbar}</View> : null}
        {variant === 'plain' ? (
          <RefreshContext value={refresh}>
            <View style={[styles.column, styles.fill]}>{children}</View>
          </RefreshContext>
        ) : (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={pull ? <RefreshControl {...pull} /> : undefined}
            contentContainerStyle={[
              styles.column,
              styles.content,
              variant === 'form' && styles.form,
              { paddingBottom: space.section + (footer ? 0 : bottomInset) },
            ]}
          >
            {header === 'none' && <PageHeading {...props} />}
            {children}
          </ScrollView>
        )}
      </View>
      {footer ? (
        <View style={[styles.footerBar, { paddingBottom: bottomInset }]}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

function PageHeading({ title, subline, root, logo }: ScreenProps) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      {!root && <BackButton variant="tinted" />}
      {logo}
      <Text role="heading" variant="display" color="brand" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      {subline ? (
        <Text variant="input" color="textSecondary">
          {subline}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  toolbar: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
  content: { flexGrow: 1, gap: space.md, padding: space.gutter },
  form: { gap: space.gutter },
  heading: { gap: space.sm, marginBottom: space.sm },
  title: { marginTop: space.sm },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: 10 },
}));
