import {createTransport} from 'nodemailer';

export type Mail = {to: string; subject: string; text: string};
export type Mailer = {send(mail: Mail): Promise<void>};

const TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({from, ...mail});
    },
  };
}
