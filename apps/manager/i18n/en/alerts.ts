export const alerts = {
  title: 'Alerts',
  whileRunning: 'Alerts arrive only while the app is open. On a phone, it must be on screen.',
  kindsTitle: 'Tell me when',
  kinds: {
    offline: { label: 'Someone goes offline', description: 'At most once a day for each person' },
    notStarted: { label: 'Someone hasn’t started', description: 'One summary, after the grace period' },
    followUpsDue: { label: 'Follow-ups are due', description: 'One summary a day' },
    flaggedNotes: { label: 'A note is flagged', description: 'Each note that needs your reply' },
  },
  quiet: {
    title: 'Quiet hours',
    explanation: 'Alerts wait until these end, and come then only if they are still true.',
    enable: 'Keep quiet hours',
    zone: 'In the company’s zone, {{zone}}',
    from: 'Quiet from',
    until: 'Quiet until',
    sameTimes: 'Choose a time other than the start.',
    save: 'Save quiet hours',
  },
  permission: {
    unasked: 'Notifications not allowed yet',
    denied: 'Alerts off in system settings',
    unavailable: 'Notifications aren’t available here',
    inAppOnly: 'Alerts show inside the app instead.',
    inBrowser:
      'They show inside the app until you allow notifications in the browser’s settings for this site.',
    allow: 'Allow notifications',
    openSettings: 'Open settings',
  },
  toast: { dismiss: 'Dismiss alert', more: '{{total}} more', dismissAll: 'Dismiss all' },
} as const;
