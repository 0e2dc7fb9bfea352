export const employees = {
  title: 'Employees',
  one: 'Employee',
  add: 'Add employee',
  added: 'Employee added',
  search: 'Search name, code or phone',
  states: { paired: 'Paired', unpaired: 'Not paired', deactivated: 'Deactivated' },
  empty: {
    title: 'No employees yet',
    message: 'Add the people who work in the field, then pair their phones.',
  },
  noMatches: { title: 'Nobody matches', message: 'Check the spelling, or choose All.' },
  fields: {
    title: 'Details',
    name: 'Name',
    code: 'Employee code',
    codeHint: 'A staff number or initials, used by nobody else.',
  },
  phone: {
    label: 'Phone',
    hint: 'For a number abroad, start with + and the country code.',
    savedAs: 'Will be saved as {{phone}}',
    savedWithoutExtension: 'Will be saved as {{phone}}, without the extension',
  },
  pairing: {
    title: 'Pair their phone',
    explanation:
      'The companion app on their phone needs a one-use code before it can record their work days.',
    pairedTitle: 'Phone paired',
    pairedExplanation: 'For a new phone, pair again. The old one stops reporting when the new code is used.',
    get: 'Get pairing code',
    again: 'Pair another phone',
    renew: 'Get a new code',
    instructions: 'Ask {{name}} to open the companion app and enter this server address and code.',
    server: 'Server address',
    code: 'Pairing code',
    expiry: 'Works once, until {{time}}.\nIt isn’t shown again.',
  },
  deactivate: {
    action: 'Deactivate employee',
    confirm: 'Deactivate',
    title: 'Deactivate {{name}}?',
    message:
      'They leave Team, an open work day ends, and their phone is unpaired. Past days stay in reports.',
    done: 'Employee deactivated',
  },
  reactivate: {
    title: 'Not on the team',
    action: 'Reactivate',
    explanation: 'They can’t start a work day. After reactivating them, pair their phone again.',
    done: 'Employee reactivated',
  },
  remove: {
    action: 'Delete employee',
    title: 'Delete {{name}}?',
    message: 'They have no work days on record. Their customers become unassigned. This can’t be undone.',
    done: 'Employee deleted',
  },
} as const;
