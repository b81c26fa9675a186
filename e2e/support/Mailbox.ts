import { expect } from '@playwright/test';

import { findSignInCode, type MailMessage } from '../../dev/scripts/lib/smtpSink';

/** The messages that the server sent over SMTP. Each is returned once, oldest first. */
export class Mailbox {
  private readonly unreadMessages = new Set<MailMessage>();

  addMessage(message: MailMessage): void {
    this.unreadMessages.add(message);
  }

  waitForCode(email: string): Promise<string> {
    return this.waitForMatch(email, 'a sign-in code', findSignInCode);
  }

  waitForMessage(email: string, subjectPattern: RegExp): Promise<MailMessage> {
    return this.waitForMatch(email, `a subject that matches ${subjectPattern}`, (message) =>
      subjectPattern.test(message.subject) ? message : undefined,
    );
  }

  private async waitForMatch<Match>(
    email: string,
    description: string,
    matchMessage: (message: MailMessage) => Match | undefined,
  ): Promise<Match> {
    const findMessage = (): MailMessage | undefined =>
      [...this.unreadMessages].find(
        (message) => message.recipient === email.toLowerCase() && matchMessage(message),
      );
    await expect.poll(findMessage, `${email} receives an email with ${description}`).toBeDefined();

    const message = findMessage()!;
    this.unreadMessages.delete(message);
    return matchMessage(message)!;
  }
}
