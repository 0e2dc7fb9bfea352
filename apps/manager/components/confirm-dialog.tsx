import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { MODAL_LOOK } from './modal-look';
import { Text } from './text';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  icon?: IconName;
}

interface ConfirmDialogProps extends Question {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  loading?: boolean;
  confirmDisabled?: boolean;
  /** Fields or notes between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, destructive = false, loading = false, onCancel } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const accent = destructive ? 'danger' : 'primary';
  if (!props.visible) return null;
  return (
    <Modal {...MODAL_LOOK} aria-label={title} onRequestClose={() => loading || onCancel()}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <View style={[styles.dialog, { borderColor: colors[accent] }]}>
            <View style={styles.icon}>
              <Icon
                name={props.icon ?? (destructive ? 'warning-outline' : 'help-circle-outline')}
                size={40}
                color={accent}
              />
            </View>
            <Text role="heading" aria-level={2} variant="section" align="center">
              {title}
            </Text>
            {message ? (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            ) : null}
            {props.children}
            <Button
              label={props.confirmLabel}
              variant={accent}
              loading={loading}
              disabled={props.confirmDisabled}
              onPress={props.onConfirm}
              style={styles.confirm}
            />
            <Button
              label={props.cancelLabel ?? t('common.cancel')}
              variant="outline"
              disabled={loading}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.section },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: 10,
    padding: space.section,
    borderWidth: 2,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  icon: { alignItems: 'center' },
  confirm: { marginTop: space.sm },
}));
