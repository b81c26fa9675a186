export const calendar = {
  add: 'Add to calendar',
  shareSchedule: 'Share as a calendar file',
  meetingTitle: 'Meeting with {{name}}',
  cancelledTitle: 'Cancelled: {{title}}',
} as const;
