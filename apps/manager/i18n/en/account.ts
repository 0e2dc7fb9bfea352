export const account = {
  title: 'Profile',
  saveName: 'Save name',
  signingIn: 'Signing in',
  erasing: 'Erase data',
  unconfirmed: 'The server didn’t answer in time. If you can’t sign in again, the deletion went through.',
  noUndo: 'This can’t be undone',
  yourPassword: 'Your password',
  connectionNeeded: 'Connection needed. This can’t be done while you’re offline.',
  email: {
    title: 'Change email',
    explanation: 'You sign in with {{email}}. Check the new address well: password reset links go to it.',
    label: 'New email',
    submit: 'Save email',
    done: 'Email changed',
  },
  password: {
    title: 'Change password',
    explanation: 'You’ll stay signed in here, and be signed out on every other device.',
    current: 'Current password',
    new: 'New password',
    submit: 'Save password',
    done: 'Password changed',
  },
  deleteAccount: {
    title: 'Delete account',
    summary: 'Erases your details, not the company’s.',
    explanation:
      'Your name, email, password and settings are erased, and you’re signed out everywhere. The company keeps its records, where your replies and corrections will show “former member”.',
    submit: 'Delete my account',
    done: 'Your account has been deleted',
  },
  lastOwner: {
    title: 'You’re the only owner',
    message:
      'A company needs an owner. Make someone else an owner first, or delete the company, which deletes your account too.',
    handOver: 'Hand over the company',
  },
  deleteCompany: {
    title: 'Delete company',
    summary: 'Erases everything, for everyone.',
    explanation:
      'Every employee, route, work day, customer, visit and note is erased, along with your account and every other manager’s. Export any attendance that you need first.',
    prompt: 'To confirm, type the company’s name:',
    label: 'Company name',
    mismatch: 'Type the name as it is shown above.',
    submit: 'Delete everything',
    done: 'The company has been deleted',
  },
} as const;
