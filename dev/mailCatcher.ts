import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import type {Mail} from '@choba/server/support/mailer';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

type MailCatcher = {url: string; mailbox: Mail[]; close(): Promise<void>};

/** A local SMTP server that keeps what it is sent and delivers nothing. */
export async function startMailCatcher(onMail?: (mail: Mail) => void): Promise<MailCatcher> {
  const mailbox: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, {envelope}, done) {
      const {subject = '', text = ''} = await PostalMime.parse(await buffer(stream));
      const mail = {to: envelope.rcptTo[0]?.address ?? '', subject, text};
      mailbox.push(mail);
      onMail?.(mail);
      done();
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mailbox,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
