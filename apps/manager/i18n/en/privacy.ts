// docs/privacy.md says the same at more length; change both together.
export const privacy = {
  title: 'Privacy',
  promises: {
    noSale: 'No data is sold, and no ads are shown.',
    noTrackers: 'There are no analytics or trackers.',
    noLocation: 'This app never asks for your location.',
  },
  stored: {
    title: 'What is stored',
    you: 'About you: your name, email, settings and a one-way hash of your password.',
    employees:
      'About employees: name, phone, code, work days, visits, notes, battery level and locations. Locations are accepted only during a work day that they start themselves, with their consent.',
    customers: 'About customers: contact details, map pin, tag, follow-up date and visits.',
    device:
      'On this device: your session, recent screens for offline use and unsent edits. Signing out wipes them.',
  },
  seen: {
    title: 'Who sees it',
    company: 'Your company’s owners and managers. No other company can.',
    employees:
      'An employee’s phone sees the company’s settings, their own records, and customers that are theirs or unassigned.',
    operator:
      'Whoever runs the server at {{server}} can read its database, and chooses any mail, address search or map server that it uses.',
    map: 'On a phone, the map loads the area in view from Apple or Google. The app sends them no routes or names.',
  },
  erase: {
    title: 'How to erase it',
    account: 'Delete account, in Profile, erases your own details.',
    company: 'Delete company, for owners, erases everything. Until then, work days and locations are kept.',
    backups: 'Backups and exported files remain until whoever made them deletes them.',
    open: 'Open Profile',
  },
} as const;
