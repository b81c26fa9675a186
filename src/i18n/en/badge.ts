export const badge = {
  title: 'Badge',
  qrCode: 'Badge QR code',
  code: 'Badge code {{code}}',
  checkedIn: 'Checked in {{time}}',
  brightness: 'Brightness turned up for scanning',
  registrationReason: 'Your badge gets you in the door and lets you swap details. It works offline too.',
} as const;
