export const updates = {
  session: 'Session',
  meeting: 'Meeting',
  heading: {
    moved: '{{subject}} moved',
    cancelled: '{{subject}} cancelled',
    deleted: '{{subject}} cancelled',
    reinstated: '{{subject}} back on',
    booked: '{{subject}} booked',
  },
  was: 'Was {{details}}',
  dismiss: 'Dismiss this change',
  dismissAll: 'Dismiss all',
  moreChanges_one: '1 more change',
  moreChanges_other: '{{count}} more changes',
  recovery: {
    title: 'Something went wrong',
    message: 'Cuspid couldn’t show that screen. Your badge, schedule and scans are safe.',
    signOutHint: 'Still stuck? Sign out and back in to reload everything. You’ll need a connection.',
    signOut: 'Sign out',
  },
} as const;
