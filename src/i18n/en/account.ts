export const account = {
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'This removes your registrations, badges, schedule, meetings, votes, connections and CPD record for every event. It can’t be undone.',
  sharedDetails: 'Details you gave to other attendees or exhibitors stay with them, like a business card.',
  deleteOffline: 'You’re offline. Deleting your account needs an internet connection.',
  deleteConfirm: 'Yes, delete my account',
  keep: 'Keep my account',
  deleted: 'Your account has been deleted.',
} as const;
