import {once} from 'node:events';
import {promisify} from 'node:util';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

const MOST_KEPT = 2000;

// A real SMTP server on loopback that keeps what it is sent, newest first.
export async function startMailbox({port = 0, onMail} = {}) {
  const mails = [];

  function keep({subject, text, attachments}, {envelope}) {
    const mail = {
      to: envelope.rcptTo.map(({address}) => address).join(),
      subject,
      text,
      attachments: attachments.map(({filename, content}) => ({
        filename,
        text: content.toString(),
      })),
    };
    mails.unshift(mail);
    mails.splice(MOST_KEPT);
    onMail?.(mail);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) =>
      simpleParser(stream)
        .then(parsed => keep(parsed, session))
        .then(done, done),
  });
  // A sender that is stopped mid-mail resets its connection.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    list: to => mails.filter(mail => !to || mail.to === to.toLowerCase()),
    close: promisify(done => smtp.close(done)),
  };
}
