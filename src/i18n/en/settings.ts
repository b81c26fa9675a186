export const settings = {
  title: 'Settings',
  reminders: 'Reminders',
  leadTime: 'Remind me before each item',
  minutes: '{{count}} min',
  notifications: 'Notifications',
  permission: {
    granted: 'On',
    undetermined: 'Off. Tap to turn on reminders.',
    denied: 'Off. Tap to open system settings.',
  },
  exactAlarms: 'On-time reminders',
  exactAlarmsHint: 'Android can delay reminders unless Cuspid is allowed under Alarms & reminders.',
  editDetails: 'Edit details',
  cancelRegistration: 'Cancel registration',
  cancelTitle: 'Cancel your registration?',
  cancelMessage:
    'Your badge for {{name}} will stop working, your votes won’t count and your meetings will be cancelled. You can register again later.',
  cancelConfirm: 'Yes, cancel it',
  keepRegistration: 'Keep my registration',
  cancelled: 'Your registration is cancelled',
  account: 'Account',
  signedIn: 'Signed in',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Cuspid?',
  signOutMessage: 'Your badge and reminders leave this phone until you sign in again.',
  signOutUnsent_one:
    '1 change hasn’t been sent yet. It stays on this phone and is sent when you next sign in here.',
  signOutUnsent_other:
    '{{count}} changes haven’t been sent yet. They stay on this phone and are sent when you next sign in here.',
  signOutConfirm: 'Yes, sign out',
} as const;
