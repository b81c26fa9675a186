export const calendar = {
  share: 'Share as a calendar file',
  meetingTitle: 'Meeting with {{name}}',
  cancelledTitle: 'Cancelled: {{title}}',
} as const;
