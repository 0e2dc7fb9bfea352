import type { Alert } from '@field-team-tracker/core/contract';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { refreshAreas } from '@/api';
import { currentSession } from '@/api/session-state';
import { routes } from '@/navigation/routes';
import { notifications, pushChannel } from '@/platform/push';

export function openAlert({ customerId, noteId, employeeId, date }: Alert) {
  void refreshAreas('attention', 'day', 'notes');
  if (customerId) router.push(routes.customer(customerId, noteId ?? undefined));
  else if (employeeId) router.push(routes.employeeDay(employeeId, date ?? undefined));
  else {
    // From a screen above the tabs, navigating alone would stack a second set of them.
    if (router.canDismiss()) router.dismissAll();
    router.navigate(routes.attention());
  }
}

async function showBySystem(alert: Alert): Promise<boolean> {
  try {
    if ((await notifications.readPermission()) !== 'granted') return false;
    await notifications.show(alert);
    return true;
  } catch {
    return false;
  }
}

/** Shows each arriving alert as a notification, and returns those that the system would not show. */
export function useAlerts() {
  const [unshown, setUnshown] = useState<Alert[]>([]);

  useEffect(() => {
    const stopMessages = pushChannel.onMessage(async (alert) => {
      if (await showBySystem(alert)) return;
      setUnshown((earlier) => [...earlier, alert]);
      AccessibilityInfo.announceForAccessibility(alert.title);
    });
    const stopTaps = notifications.onOpen(openAlert);
    return () => {
      stopMessages();
      stopTaps();
      // Notifications name people, so they go with the session.
      if (!currentSession()) void notifications.dismissAll();
    };
  }, []);

  return {
    unshown,
    dismissFirst: () => setUnshown((all) => all.slice(1)),
    dismissAll: () => setUnshown([]),
  };
}
