import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from '@/i18n';
import { useGoBack } from '@/navigation/use-go-back';
import { confirm } from './confirm';

/**
 * Asks before a screen with unsaved text is closed. Call the returned `leave` after a save: it goes
 * back, or runs the navigation that it is given, without asking.
 */
export function useDiscardGuard(isDirty: boolean): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const saved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return;
    const askBeforeUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', askBeforeUnload);
    return () => window.removeEventListener('beforeunload', askBeforeUnload);
  }, [isDirty]);

  return useCallback(
    (navigate = goBack) => {
      saved.current = true;
      navigate();
    },
    [goBack],
  );
}
