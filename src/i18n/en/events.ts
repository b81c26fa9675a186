export const events = {
  title: 'Events',
  past: 'Past events',
  emptyTitle: 'No upcoming events',
  emptyMessage: 'The next shows will appear here as soon as they are announced.',
  pastEmptyTitle: 'No past events',
  pastEmptyMessage: 'Shows move here once they have finished.',
  open: 'Open',
  register: 'Register',
  registerFor: 'Register for {{name}}',
  onNow: 'On now',
  status: {
    none: 'Not registered',
    registered: 'Registered',
    checkedIn: 'Checked in',
    cancelled: 'Registration cancelled',
  },
} as const;
