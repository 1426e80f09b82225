import { type ParsedMail, simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

export const SMTP_PASSWORD = 'rye-starter';

/** A mail server on loopback, for one test. `judge` may hold a mail up, or throw to reject it. */
export async function startSmtp(judge: (mail: ParsedMail) => unknown = () => undefined) {
  const mails: ParsedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ password }, _session, done) => done(null, { user: password === SMTP_PASSWORD }),
    async onData(stream, _session, done) {
      const mail = await simpleParser(stream);
      try {
        await judge(mail);
        mails.push(mail);
        done();
      } catch (error) {
        done(error);
      }
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  onTestFinished(() => new Promise((closed) => server.close(closed)));
  await once(listener, 'listening');
  return { mails, url: `smtp://bakery:${SMTP_PASSWORD}@127.0.0.1:${listener.address().port}` };
}
