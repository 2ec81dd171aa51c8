import nodemailer from 'nodemailer';

const PATIENCE = 10_000;

export function createSmtpMailer({url, from}) {
  const transport = nodemailer.createTransport(
    {
      url,
      connectionTimeout: PATIENCE,
      greetingTimeout: PATIENCE,
      socketTimeout: PATIENCE,
    },
    {from},
  );
  return {
    send: ({to, subject, text, attachments}) =>
      transport.sendMail({to, subject, text, attachments}),
  };
}
