import './page.css';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { t } from '@/i18n';

export function usePageTitle(title: string) {
  useFocusEffect(
    useCallback(() => {
      const appName = t('common.appName');
      document.title = title === appName ? title : `${title} · ${appName}`;
    }, [title]),
  );
}
