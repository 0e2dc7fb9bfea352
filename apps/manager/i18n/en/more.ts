export const more = {
  roleAt: '{{role}} · {{company}}',
  groups: { company: 'Company', you: 'You' },
  employees: 'Employees',
  signOut: 'Sign out',
  theme: {
    title: 'Theme',
    heading: 'Appearance',
    explanation: 'Saved with your account, so it follows you to every device.',
    choices: { light: 'Light', dark: 'Dark', system: 'System' },
    effects: {
      light: 'Always light, which reads best outdoors.',
      dark: 'Always dark, which is gentler at night.',
      system: 'Light or dark, as this device is set.',
    },
  },
} as const;
