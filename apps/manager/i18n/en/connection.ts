export const connection = {
  queued: 'Saved on this device. It will be sent when you’re back online.',
  errors: {
    needed: 'Connection needed. Check your network and try again.',
    unexpected: 'Something went wrong. Try again in a moment.',
    signedOut: 'You’ve been signed out. Sign in and try again.',
    storageFull:
      'This couldn’t be saved, because the device’s storage is full. Free some space and try again.',
  },
  address: {
    malformed: 'Enter an address, such as team.example.com.',
    insecure:
      'The address must start with https://, so that your password and your team’s locations stay private.',
    unreachable: 'Nothing answers at this address. Check it and your connection.',
    notOurs: 'This isn’t a Field Team Tracker server. Check the address.',
  },
  signOut: {
    title_one: '1 edit hasn’t been sent',
    title_other: '{{count}} edits haven’t been sent',
    message_one: 'If you sign out now, it will be lost.',
    message_other: 'If you sign out now, they will be lost.',
    confirm: 'Discard and sign out',
    cancel: 'Stay signed in',
  },
} as const;
