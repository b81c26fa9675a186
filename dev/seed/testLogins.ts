export const TEST_LOGINS = {
  attendee: 'attendee@example.com',
  exhibitor: 'exhibitor@example.com',
  secondExhibitor: 'exhibitor2@example.com',
  kiosk: 'kiosk@example.com',
  organiser: 'organiser@example.com',
} as const;

/** The rows of the `staff` import. */
export const TEST_STAFF = [
  { email: TEST_LOGINS.exhibitor, role: 'exhibitorStaff', exhibitor: 'Acacia Imaging' },
  { email: TEST_LOGINS.secondExhibitor, role: 'exhibitorStaff', exhibitor: 'Acacia Imaging' },
  { email: TEST_LOGINS.kiosk, role: 'kioskStaff', exhibitor: '' },
];
