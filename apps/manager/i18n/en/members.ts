export const members = {
  title: 'Managers',
  roles: { owner: 'Owner', manager: 'Manager' },
  you: 'You · {{email}}',
  forOwner: 'Everyone here sees the whole team. Owners also manage this list and can delete the company.',
  forManager: 'Everyone here sees the whole team. Only an owner can invite, remove or promote.',
  actionOn: '{{action}}: {{name}}',
  promote: {
    action: 'Make owner',
    confirm: 'Yes, make owner',
    title: 'Make {{name}} an owner?',
    message: 'They’ll be able to remove anyone, including you, and to delete the company.',
    done: '{{name}} is now an owner',
  },
  demote: {
    action: 'Make manager',
    confirm: 'Yes, make manager',
    title: 'Make {{name}} a manager?',
    message: 'They’ll no longer be able to change this list or delete the company.',
    done: '{{name}} is now a manager',
  },
  remove: {
    action: 'Remove',
    confirm: 'Yes, remove',
    title: 'Remove {{name}}?',
    message:
      'Their account is deleted and they’re signed out at once. Their replies and corrections will show “former member”.',
    done: '{{name}} was removed',
  },
  invite: {
    action: 'Invite a manager',
    title: 'Invite code',
    steps: 'They open the app, choose “Join with an invite code” and enter this code.',
    expires: 'Works once, until {{time}}. Whoever uses it will see your team’s locations.',
    share: 'Share code',
    shared:
      'Join {{company}} on Field Team Tracker. Connect the app to {{server}}, choose “Join with an invite code” and enter {{code}}',
  },
} as const;
