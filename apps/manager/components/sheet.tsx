import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { makeStyles, space } from '@/theme';
import { IconButton } from './icon-button';
import { MODAL_LOOK } from './modal-look';
import { Text } from './text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Takes most of the screen whatever it holds, as a long list needs. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet(props: SheetProps) {
  return props.visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, tall, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The modal's own slide would drag the scrim along, so it fades and the panel slides.
  const [translateY] = useState(() => new Animated.Value(240));
  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return () => slide.stop();
  }, [translateY]);

  return (
    <Modal {...MODAL_LOOK} aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + 56 }]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          style={[
            styles.panel,
            tall && styles.tall,
            { paddingBottom: insets.bottom + space.md, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.heading}>
            <Text role="heading" aria-level={2} variant="section" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close-outline" label={t('common.close')} variant="tinted" onPress={onClose} />
          </View>
          <View style={[styles.body, tall && styles.tall]}>{children}</View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { flexGrow: 1, flexBasis: 0 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingLeft: space.gutter,
  },
  title: { flex: 1 },
  body: { flexShrink: 1, gap: space.md, paddingHorizontal: space.gutter },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.md },
}));
