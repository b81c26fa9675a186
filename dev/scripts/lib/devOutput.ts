import { listLanAddresses } from './network';
import { findSignInCode, type MailMessage } from './smtpSink';
import { readSeedFile } from '../../seed/readSeedFile';
import { TEST_LOGINS } from '../../seed/testLogins';

export function printMessage(message: MailMessage): void {
  const code = findSignInCode(message);
  console.log(
    code
      ? `Sign-in code for ${message.recipient}: ${code}`
      : `Email to ${message.recipient}: ${message.subject}`,
  );
}

export function printSummary(apiPort: number, metroPort: number): void {
  const phoneUrls = listLanAddresses().map((address) => `exp://${address}:${metroPort}`);
  const checkInCode = readSeedFile('events').find(({ slug }) => slug === 'sydney')?.check_in_code;
  console.log(`
Cuspid is running. Press Ctrl-C to stop.

  App on a phone      ${phoneUrls.join(' or ') || 'unavailable: this computer is not on a network'}
  App in a browser    http://localhost:${metroPort}
  Back office         http://localhost:${apiPort}/admin
  API                 http://localhost:${apiPort}

Test logins. Any other address signs in as an attendee, and each sign-in code is printed here.

  Attendee            ${TEST_LOGINS.attendee}
  Exhibitor staff     ${TEST_LOGINS.exhibitor}, ${TEST_LOGINS.secondExhibitor}
  Kiosk staff         ${TEST_LOGINS.kiosk}
  Organiser           ${TEST_LOGINS.organiser} (back office)

Sydney's venue check-in code is seeded as ${checkInCode}.
`);
}
