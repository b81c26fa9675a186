import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type MailMessage = { recipient: string; subject: string; text: string; html: string };

type SmtpSink = { url: string; stop: () => Promise<void> };

/** Starts an SMTP server on a free loopback port. It passes each message to `onMessage` and relays none. */
export async function startSmtpSink(onMessage: (message: MailMessage) => void): Promise<SmtpSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        session.envelope.rcptTo.forEach(({ address }) =>
          onMessage({ recipient: address, subject, text, html: html || '' }),
        );
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP sink: ${error.message}`));

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

export function findSignInCode(message: MailMessage): string | undefined {
  return /^\d{6}(?= is your )/.exec(message.subject)?.[0];
}
