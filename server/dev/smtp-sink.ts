import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../src/mail/mailer.ts';
import { getListeningPort } from '../src/server.ts';

type SmtpSink = { url: string; stop: () => Promise<void> };

/** Returns the six-digit code in the text of mail, or '' when there is none. */
export function getSignInCode(mail: Mail): string {
  return /\b\d{6}\b/.exec(mail.text)?.[0] ?? '';
}

/** Starts an SMTP server on a free loopback port that passes each mail to onMail and delivers nothing. */
export async function startSmtpSink(onMail: (mail: Mail) => void): Promise<SmtpSink> {
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) onMail({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  const server = sink.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${getListeningPort(server)}`,
    stop: () => new Promise((resolve) => sink.close(resolve)),
  };
}
