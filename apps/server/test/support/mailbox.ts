import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Undoes quoted-printable, which nodemailer uses for long lines and accents. */
const unquote = (body) =>
  decodeURIComponent(body.replaceAll('%', '%25').replaceAll('=\r\n', '').replaceAll('=', '%'));

/** A real SMTP server on loopback that keeps what it is sent. */
export async function openMailbox(options = {}) {
  const letters = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope, user }, done) {
      const [head, ...body] = (await text(stream)).split('\r\n\r\n');
      const to = envelope.rcptTo.map(({ address }) => address);
      letters.push({ user, from: envelope.mailFrom.address, to, head, text: unquote(body.join('\r\n\r\n')) });
      done();
    },
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    letters,
    host: `127.0.0.1:${smtp.server.address().port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
