export const attention = {
  sections: {
    offline: { title: 'Offline now', chip: 'Offline', none: 'Nobody is offline.' },
    notStarted: { title: 'Not started', chip: 'Not started', none: 'Nobody is late to start.' },
    followUps: { title: 'Follow-ups due', chip: 'Follow-ups', none: 'No follow-up is due.' },
  },
  causes: { added_today: 'Added today', not_paired: 'Phone not paired' },
  dueToday: 'Due today',
  overdue_one: '1 day overdue',
  overdue_other: '{{count}} days overdue',
  unassigned: 'Unassigned',
  more: '{{total}} more due. The longest overdue are listed here; Customers has them all.',
  openCustomers: 'Open Customers',
  allClear: {
    title: 'All clear',
    message: 'Nobody is offline or late to start, and no follow-up is due.',
  },
} as const;
